import { isHost } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import InstallOffer from '../../components/app/InstallOffer';
import UpdateBanner from '../../components/app/UpdateBanner';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/common/Page';
import PagedList from '../../components/common/PagedList';
import { useHeaderButton } from '../../components/common/useHeaderButton';
import Agenda from '../../components/properties/Agenda';
import PropertyTile from '../../components/properties/PropertyTile';
import WorkspaceNotices from '../../components/team/WorkspaceNotices';
import { homeQuery } from '../../queries/properties';
import { useAccount } from '../../store/hooks';
import { usePagedQuery } from '../../store/usePagedQuery';
import { layout, PAGE_WIDTH, space } from '../../theme';

const PAGE_SIZE = 6;
const FIRST_TASKS = 3;
const MORE_TASKS = 10;

const renderTile = ({ item }) => <PropertyTile property={item} />;
const renderHalfTile = (row) => <View style={styles.half}>{renderTile(row)}</View>;

const PropertiesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const host = isHost(member);
  const wide = useWindowDimensions().width >= PAGE_WIDTH;
  const [tasksShown, setTasksShown] = useState(FIRST_TASKS);
  // Not the whole row, or a new push token would send the list back to its first page.
  const { id, workspaceId, role, state } = member;
  const params = { member: { id, workspaceId, role, state }, agendaLimit: tasksShown + 1 };
  const query = usePagedQuery(homeQuery, params, PAGE_SIZE);
  const { rows, agenda, deletedCount } = query.data ?? {};
  useHeaderButton({ icon: 'add', label: t('properties.add'), route: 'PropertyEdit', shown: host });

  const hasTasks = agenda?.toClean.length > 0 || agenda?.toReview.length > 0;
  const header = (
    <View style={styles.header}>
      <UpdateBanner />
      <WorkspaceNotices />
      <InstallOffer />
      {hasTasks && (
        <Agenda
          agenda={agenda}
          shown={tasksShown}
          onShowMore={() => setTasksShown(tasksShown + MORE_TASKS)}
        />
      )}
      {hasTasks && rows.length > 0 && <AppText variant="section">{t('properties.all')}</AppText>}
    </View>
  );

  const empty = host ? (
    <EmptyState
      icon="home-outline"
      title={t('properties.empty')}
      message={t('properties.emptyHint')}
    >
      <ActionButton
        title={t('properties.getStarted')}
        onPress={() => navigation.navigate('PropertyEdit')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('properties.nothingAssigned')}
      message={t('properties.nothingAssignedHint')}
    />
  );

  const deletedLink = host && deletedCount > 0 && (
    <ActionButton
      small
      variant="text"
      icon="trash-outline"
      title={t('common.screen.DeletedProperties')}
      onPress={() => navigation.navigate('DeletedProperties')}
    />
  );

  return (
    <Page scroll={false}>
      <PagedList
        // A list cannot change its number of columns.
        key={wide}
        {...{ query, header, empty }}
        numColumns={wide ? 2 : 1}
        columnWrapperStyle={wide ? styles.pair : undefined}
        renderItem={wide ? renderHalfTile : renderTile}
        contentContainerStyle={[layout.column, styles.list]}
        ListFooterComponent={deletedLink || null}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: space.sm },
  header: { gap: space.page },
  pair: { justifyContent: 'space-between' },
  half: { width: '49.25%' },
});

export default PropertiesScreen;
