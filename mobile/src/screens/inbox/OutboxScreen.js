import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import { describeErrorCode } from '../../components/common/errorText';
import Page from '../../components/common/Page';
import NotSentCard from '../../components/inbox/NotSentCard';
import { syncNow } from '../../store/actions';
import { useOutbox, useSyncStatus } from '../../store/hooks';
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

const OutboxScreen = () => {
  const { t } = useTranslation();
  const { waiting, notSent } = useOutbox();
  const { online, receiveFailing } = useSyncStatus();
  const downloadsStuck = online && receiveFailing;
  const stuck = [...notSent, ...waiting.filter(({ state }) => state === 'failed')];
  return (
    <Page
      scroll={false}
      showSync={false}
      footer={
        (waiting.length > 0 || downloadsStuck) && (
          <ActionButton
            icon="sync"
            title={t(waiting.length > 0 ? 'outbox.sendNow' : 'common.retry')}
            onPress={syncNow}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={stuck}
        contentContainerStyle={layout.column}
        renderItem={({ item }) => <NotSentCard entry={item} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            {waiting.length > 0 && <WaitingSummary waiting={waiting} />}
            {downloadsStuck && (
              <Banner
                tone="warning"
                icon="cloud-download"
                title={t('outbox.receiveTrouble')}
                message={t('outbox.receiveTroubleDetail')}
              />
            )}
            {stuck.length > 0 && <AppText variant="section">{t('outbox.needsYou')}</AppText>}
          </View>
        }
        ListEmptyComponent={
          waiting.length === 0 ? (
            <EmptyState
              icon="cloud-done-outline"
              title={t('outbox.allSent')}
              message={t('outbox.allSentDetail')}
            />
          ) : null
        }
      />
    </Page>
  );
};

export default OutboxScreen;
