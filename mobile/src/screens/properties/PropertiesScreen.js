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
import SearchBox from '../../components/properties/SearchBox';
import { useNow } from '../../components/properties/useNow';
import WorkspaceNotices from '../../components/team/WorkspaceNotices';
import { homeQuery } from '../../queries/properties';
import { useAccount } from '../../store/hooks';
import { usePagedQuery } from '../../store/usePagedQuery';
import { layout, PAGE_WIDTH, space } from '../../theme';

const PAGE_SIZE = 8;
const SEARCH_FROM = 7;
const MORE_ROWS = 20;

const PropertiesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const host = isHost(member);
  const wide = useWindowDimensions().width >= PAGE_WIDTH;
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [lengths, setLengths] = useState({});
  // Not the whole row, or a new push token would send the list back to its first page.
  const { id, workspaceId, role, state } = member;
  const params = { member: { id, workspaceId, role, state }, search: typed.trim() };
  const query = usePagedQuery(homeQuery, params, PAGE_SIZE, { now, lengths });
  const { agenda, liveCount, deletedCount } = query.data ?? {};
  useHeaderButton({ icon: 'add', label: t('properties.add'), route: 'PropertyEdit', shown: host });

  const showMore = (section) =>
    setLengths({ ...lengths, [section.id]: section.rows.length + MORE_ROWS });
  const header = (
    <View style={styles.header}>
      <UpdateBanner />
      <WorkspaceNotices />
      <InstallOffer />
      {(liveCount >= SEARCH_FROM || typed !== '') && (
        <SearchBox label={t('properties.search')} value={typed} onChange={setTyped} />
      )}
      {agenda && (agenda.length > 0 || liveCount > 0) && (
        <Agenda sections={agenda} now={now} onShowMore={showMore} />
      )}
      {agenda && liveCount > 0 && <AppText variant="section">{t('properties.all')}</AppText>}
    </View>
  );

  const renderTile = ({ item }) => (
    <View style={wide && styles.half}>
      <PropertyTile property={item} now={now} />
    </View>
  );

  const noMatch = <EmptyState icon="search-outline" title={t('properties.noMatch')} />;
  const noProperty = host ? (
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
        {...{ query, header }}
        empty={agenda ? noProperty : noMatch}
        keyboardShouldPersistTaps="handled"
        numColumns={wide ? 2 : 1}
        columnWrapperStyle={wide ? styles.pair : undefined}
        renderItem={renderTile}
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
