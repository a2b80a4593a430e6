import { isHost, isOpenWork, TURNOVER_STATES } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { historyQuery } from '../../queries/turnovers';
import { useAccount, useSyncStatus } from '../../store/hooks';
import { usePagedQuery } from '../../store/usePagedQuery';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Dropdown from '../common/Dropdown';
import EmptyState from '../common/EmptyState';
import Fact from '../common/Fact';
import NotificationOffer from '../common/NotificationOffer';
import Page from '../common/Page';
import PagedList from '../common/PagedList';
import StartTurnoverButton from '../turnovers/StartTurnoverButton';
import { describeDeletion, restoreProperty } from './deletion';
import TurnoverRow from './TurnoverRow';
import { useNow } from './useNow';

const PAGE_SIZE = 20;

const HistoryPending = () => {
  const { t } = useTranslation();
  const { historyLoaded } = useSyncStatus();
  return historyLoaded ? null : (
    <AppText variant="meta" style={layout.centred}>
      {t('properties.historyPending')}
    </AppText>
  );
};

const TurnoversTab = ({ property }) => {
  const { t } = useTranslation();
  const host = isHost(useAccount().member);
  const { id: propertyId, workspaceId, address, addressNote, deletedAt, purgedAt } = property;
  const [state, setState] = useState(null);
  const query = usePagedQuery(historyQuery, { workspaceId, propertyId, state }, PAGE_SIZE);
  const now = useNow();
  const canStart = host && !deletedAt;

  const states = [...TURNOVER_STATES, 'cancelled'].map((value) => ({
    value,
    label: t(`common.state.${value}`),
  }));
  const header = (
    <View style={layout.stack}>
      {deletedAt && (
        <Banner
          tone="warning"
          title={t('properties.deleted')}
          message={host && describeDeletion(property)}
          actionLabel={host && !purgedAt && t('common.restore')}
          onAction={() => restoreProperty(property)}
        />
      )}
      {host && query.data?.rows.some(isOpenWork) && <NotificationOffer />}
      {address && <Fact icon="location-outline">{address}</Fact>}
      {addressNote && <Fact icon="information-circle-outline">{addressNote}</Fact>}
      <Dropdown
        label={t('properties.state')}
        options={[{ value: null, label: t('common.all') }, ...states]}
        value={state}
        onChange={setState}
      />
    </View>
  );
  const empty = (
    <EmptyState
      icon="calendar-outline"
      title={state ? t('properties.noTurnoversInState') : t('properties.noTurnovers')}
      message={canStart && !state && t('properties.noTurnoversHint')}
    />
  );

  return (
    <Page scroll={false} footer={canStart && <StartTurnoverButton propertyId={propertyId} />}>
      <PagedList
        {...{ query, header, empty }}
        renderItem={({ item }) => <TurnoverRow turnover={item} now={now} />}
        ListFooterComponent={HistoryPending}
      />
    </Page>
  );
};

export default TurnoversTab;
