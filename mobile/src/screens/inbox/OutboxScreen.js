import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import { describeErrorCode } from '../../components/common/errorText';
import Page from '../../components/common/Page';
import QueryView from '../../components/common/QueryView';
import NotSentCard from '../../components/inbox/NotSentCard';
import { notSentQuery } from '../../queries/notSent';
import { syncNow } from '../../store/actions';
import { useAccount, useLocalQuery, useSyncStatus } from '../../store/hooks';
import { layout } from '../../theme';

const WaitingSummary = ({ waiting }) => {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const photos = waiting.filter(({ kind }) => kind === 'photo').length;
  const changes = waiting.length - photos;
  const counts = [
    photos > 0 && t('outbox.photosWaiting', { count: photos }),
    changes > 0 && t('outbox.changesWaiting', { count: changes }),
  ];
  const lastError = waiting.find((entry) => entry.lastError)?.lastError;
  const onlineReason = lastError ? describeErrorCode(lastError) : t('outbox.sending');
  return (
    <Banner
      tone={online && !lastError ? 'info' : 'warning'}
      icon="cloud-upload"
      title={counts.filter(Boolean).join('\n')}
      message={`${online ? onlineReason : t('outbox.noConnection')} ${t('outbox.savedHere')}`}
    />
  );
};

const Sections = ({ stuck, underWay, waiting, notice }) => {
  const { t } = useTranslation();
  const cardsOf = (cards, props) =>
    cards.map((card) => <NotSentCard key={`${props.stuck} ${card.id}`} card={card} {...props} />);
  const rows = [
    stuck.length > 0 && (
      <AppText key="stuck" variant="section">
        {t('outbox.needsYou')}
      </AppText>
    ),
    ...cardsOf(stuck, { stuck: true }),
    waiting.length > 0 && <WaitingSummary key="waiting" waiting={waiting} />,
    ...cardsOf(underWay, { stuck: false }),
  ];
  return (
    <FlatList
      tabIndex={0}
      data={rows.filter(Boolean)}
      contentContainerStyle={layout.column}
      renderItem={({ item }) => item}
      ListHeaderComponent={notice}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-done-outline"
          title={t('outbox.allSent')}
          message={t('outbox.allSentDetail')}
        />
      }
    />
  );
};

const OutboxScreen = () => {
  const { t } = useTranslation();
  const memberIds = useAccount().memberships.map(({ member }) => member.id);
  const query = useLocalQuery(notSentQuery, { memberIds });
  const { online, receiveFailing } = useSyncStatus();
  const downloadsStuck = online && receiveFailing;
  const isWaiting = query.data?.waiting.length > 0;

  const notice = downloadsStuck ? (
    <Banner
      tone="warning"
      icon="cloud-download"
      title={t('outbox.receiveTrouble')}
      message={t('outbox.receiveTroubleDetail')}
    />
  ) : null;
  const footer = (isWaiting || downloadsStuck) && (
    <ActionButton
      icon="sync"
      title={t(isWaiting ? 'outbox.sendNow' : 'common.retry')}
      onPress={syncNow}
    />
  );
  return (
    <Page scroll={false} showSync={false} footer={footer}>
      <QueryView query={query}>{(found) => <Sections {...found} notice={notice} />}</QueryView>
    </Page>
  );
};

export default OutboxScreen;
