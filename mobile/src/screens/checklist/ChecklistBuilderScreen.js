import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BuilderList from '../../components/checklist/BuilderList';
import EmptyChecklist from '../../components/checklist/EmptyChecklist';
import OptionsSheet from '../../components/checklist/OptionsSheet';
import RoomSheet from '../../components/checklist/RoomSheet';
import ActionButton from '../../components/common/ActionButton';
import Fact from '../../components/common/Fact';
import { useGestures } from '../../components/common/gestures';
import Page from '../../components/common/Page';
import QueryPage from '../../components/common/QueryPage';
import Spinner from '../../components/common/Spinner';
import { checklistQuery, nextSortOrder } from '../../queries/checklist';
import { newId, perform } from '../../store/actions';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { space } from '../../theme';

const Builder = ({ gestures, propertyId, rooms }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openRoomId, setOpenRoomId] = useState(rooms[0]?.id);
  const [adding, setAdding] = useState(false);
  const [options, setOptions] = useState(null);

  const addRoom = async ({ name }) => {
    const id = newId();
    await perform('room.save', { id, propertyId, name, sortOrder: nextSortOrder(rooms) });
    setOpenRoomId(id);
  };

  const footer = (
    <>
      {rooms.some((room) => room.items.length > 0) && (
        <ActionButton
          small
          variant="outline"
          icon="camera-outline"
          title={t('run.shootReferences')}
          onPress={() => navigation.navigate('ReferenceCamera', { propertyId })}
        />
      )}
      <ActionButton icon="add" title={t('checklist.addRoom')} onPress={() => setAdding(true)} />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <BuilderList
        {...{ gestures, rooms, openRoomId }}
        onOpenRoom={setOpenRoomId}
        onOptions={setOptions}
        ListHeaderComponentStyle={styles.notice}
        ListHeaderComponent={
          <Fact icon="information-circle-outline">{t('checklist.futureOnly')}</Fact>
        }
        ListEmptyComponent={<EmptyChecklist propertyId={propertyId} />}
      />
      {adding && (
        <RoomSheet
          title={t('checklist.newRoom')}
          onSave={addRoom}
          onClose={() => setAdding(false)}
        />
      )}
      {options && (
        <OptionsSheet
          {...options}
          rooms={rooms}
          onOpenRoom={setOpenRoomId}
          onClose={() => setOptions(null)}
        />
      )}
    </Page>
  );
};

const ChecklistBuilderScreen = ({ navigation, route }) => {
  const { workspace } = useAccount();
  const { propertyId } = route.params;
  const query = useLocalQuery(checklistQuery, { workspaceId: workspace.id, propertyId });
  const gestures = useGestures(navigation.goBack);
  if (!gestures) return <Spinner />;
  return (
    <QueryPage query={query}>
      {(rooms) => <Builder {...{ gestures, propertyId, rooms }} />}
    </QueryPage>
  );
};

const styles = StyleSheet.create({ notice: { marginBottom: space.md } });

export default ChecklistBuilderScreen;
