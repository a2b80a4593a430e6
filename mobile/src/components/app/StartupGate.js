import { useTranslation } from 'react-i18next';
import { restartApp } from '../../store';
import { signOut, syncNow } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { useLingering } from '../../utils/useLingering';
import ActionButton from '../common/ActionButton';
import Spinner from '../common/Spinner';
import FullPageNotice from './FullPageNotice';

const SLOW_FIRST_SYNC_MS = 8000;

/** Holds the screens back until the account is known, so that a deep link finds its route. */
const StartupGate = ({ obstacle, children }) => {
  const { t } = useTranslation();
  const { status, loaded } = useAccount();
  const awaitingFirstSync = status === 'signedIn' && !loaded;
  const slow = useLingering(awaitingFirstSync, SLOW_FIRST_SYNC_MS);

  const problem = obstacle ?? (status === 'failed' && 'storage');
  if (problem) {
    return (
      <FullPageNotice
        icon="alert-circle-outline"
        title={t(`account.obstacle.${problem}`)}
        message={t(`account.remedy.${problem}`)}
      >
        {!obstacle && <ActionButton title={t('common.retry')} onPress={restartApp} />}
      </FullPageNotice>
    );
  }
  if (slow) {
    return (
      <FullPageNotice
        icon="cloud-offline-outline"
        title={t('account.firstSync')}
        message={t('account.firstSyncDetail')}
      >
        <ActionButton title={t('common.retry')} onPress={syncNow} />
        <ActionButton title={t('settings.signOut')} variant="text" onPress={signOut} />
      </FullPageNotice>
    );
  }
  return status === 'starting' || awaitingFirstSync ? <Spinner /> : children;
};

export default StartupGate;
