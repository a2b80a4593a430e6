import { useNavigation } from '@react-navigation/native';
import { awaitedPhotos, canRun, LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { hasFile } from '../../queries/notSent';
import { useOutbox, useSyncStatus } from '../../store/hooks';
import Banner from '../common/Banner';
import NotificationOffer from '../common/NotificationOffer';
import { isFarAhead, isNewlyAdded, titlesOf } from './runState';

const NAMED_AS_ADDED = 12;

const SubmittedNotice = ({ member, turnover, photos }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waiting, notSent } = useOutbox();
  // The banner's count, since the cleaner should stay until all of them have gone.
  const { pendingPhotos: count, online } = useSyncStatus();
  const isOfTurnover = ({ turnoverId }) => turnoverId === turnover.id;
  const unsent = waiting.some(isOfTurnover);
  const stopped = notSent.filter((entry) => isOfTurnover(entry) && hasFile(entry));
  const awaited = awaitedPhotos(turnover, photos);
  if (!unsent && stopped.length > 0) {
    return (
      <Banner
        tone="error"
        title={t('run.stopped.title', { count: stopped.length })}
        actionLabel={t('run.stopped.action')}
        onAction={() => navigation.navigate('Outbox')}
      />
    );
  }
  if (!unsent && awaited.length === 0) {
    return (
      <>
        <Banner tone="success" title={t('run.sent.title')} message={t('run.sent.message')} />
        <NotificationOffer />
      </>
    );
  }
  if (!unsent && awaited.every(({ takenBy }) => takenBy !== member.id)) {
    return <Banner tone="success" title={t('run.sent.title')} message={t('run.sent.othersLeft')} />;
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
const RunNotice = ({ member, turnover, items, photos, redoCount, lowStorage }) => {
  const { t } = useTranslation();
  if (turnover.cancelledAt || turnover.withdrawnAt) {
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
  if (turnover.state === 'submitted') return <SubmittedNotice {...{ member, turnover, photos }} />;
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
  if (isFarAhead(turnover)) {
    return <Banner title={t('run.early.lookingTitle')} message={t('run.early.looking')} />;
  }
  const added = items.filter(isNewlyAdded);
  if (added.length > 0 && turnover.state === 'in_progress' && redoCount === 0) {
    return (
      <Banner
        icon="add-circle"
        title={t('run.added.title', { count: added.length })}
        message={titlesOf(added, NAMED_AS_ADDED)}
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
