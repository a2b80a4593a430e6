import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { checklistQuery } from '../../queries/checklist';
import { useLocalQuery } from '../../store/hooks';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Page from '../common/Page';
import QueryView from '../common/QueryView';
import StartTurnoverButton from '../turnovers/StartTurnoverButton';
import EmptyChecklist from './EmptyChecklist';
import ItemSummary from './ItemSummary';

const renderItem = ({ item }) => (
  <Card style={styles.item}>
    <ItemSummary item={item} />
  </Card>
);

const ChecklistTab = ({ property: { id: propertyId, workspaceId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLocalQuery(checklistQuery, { workspaceId, propertyId });
  const blank = query.data?.length === 0;
  const edit = {
    title: t('checklist.edit'),
    onPress: () => navigation.navigate('ChecklistBuilder', { propertyId }),
  };

  const renderRoom = ({ section }) => (
    <View style={[layout.row, styles.room]}>
      <AppText variant="section" style={layout.fill}>
        {section.name}
      </AppText>
      <AppText variant="meta">{t('checklist.itemCount', { count: section.data.length })}</AppText>
    </View>
  );

  return (
    <Page
      scroll={false}
      footer={<StartTurnoverButton propertyId={propertyId} variant={blank ? 'grey' : 'filled'} />}
    >
      <QueryView query={query}>
        {(rooms) => (
          <SectionList
            sections={rooms.map(({ id, name, items }) => ({ key: id, name, data: items }))}
            renderItem={renderItem}
            renderSectionHeader={renderRoom}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={[layout.column, styles.list]}
            ListHeaderComponent={
              blank ? null : <ActionButton {...edit} small variant="outline" icon="list-outline" />
            }
            ListEmptyComponent={
              <EmptyChecklist propertyId={propertyId}>
                <ActionButton {...edit} variant="text" />
              </EmptyChecklist>
            }
          />
        )}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.sm },
  room: { marginTop: space.xs },
  item: { flexDirection: 'row', padding: space.sm },
});

export default ChecklistTab;
