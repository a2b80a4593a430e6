import { awaitedPhotos, canRun, LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { useOutbox, useSyncStatus } from '../../store/hooks';
import Banner from '../common/Banner';
import NotificationOffer from '../common/NotificationOffer';

const SubmittedNotice = ({ turnover, photos }) => {
  const { t } = useTranslation();
  const { waiting } = useOutbox();
  // The banner's count, since the cleaner should stay until all of them have gone.
  const { pendingPhotos: count, online } = useSyncStatus();
  const unsent = waiting.some(({ turnoverId }) => turnoverId === turnover.id);
  if (!unsent && awaitedPhotos(turnover, photos).length === 0) {
    return (
      <>
        <Banner tone="success" title={t('run.sent.title')} message={t('run.sent.message')} />
        <NotificationOffer />
      </>
    );
  }
  const photosLeft = t(online ? 'run.sendingPhotos' : 'run.waitingPhotos', { count });
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={t('common.state.waiting_upload')}
      message={count > 0 ? photosLeft : t('run.waitingConnection')}
    />
  );
};

/** Says where the turnover stands, whenever that is anything but plain work in progress. */
const RunNotice = ({ member, turnover, photos, redoCount, lowStorage }) => {
  const { t } = useTranslation();
  if (turnover.cancelledAt) {
    return (
      <Banner tone="error" title={t('run.cancelled.title')} message={t('run.cancelled.message')} />
    );
  }
  if (turnover.state === 'approved') {
    return (
      <Banner tone="success" title={t('run.approved.title')} message={t('run.approved.message')} />
    );
  }
  if (!canRun(member, turnover)) {
    return (
      <Banner
        tone="warning"
        title={t('run.reassigned.title')}
        message={t('run.reassigned.message')}
      />
    );
  }
  if (turnover.state === 'submitted') return <SubmittedNotice {...{ turnover, photos }} />;
  if (lowStorage) {
    const megabytes = LIMITS.lowStorageBytes / 2 ** 20;
    return (
      <Banner
        tone="warning"
        title={t('run.lowStorage.title')}
        message={t('run.lowStorage.message', { megabytes })}
      />
    );
  }
  if (redoCount === 0) return null;
  return (
    <Banner
      icon="refresh-circle"
      title={t('run.redo.title', { count: redoCount })}
      message={t('run.redo.message')}
    />
  );
};

export default RunNotice;
