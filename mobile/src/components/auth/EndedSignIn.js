import { LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import Banner from '../common/Banner';

/** Why Sign in has appeared unasked. It names nobody: someone else may be holding the device. */
const EndedSignIn = () => {
  const { t } = useTranslation();
  const { endedSignIn } = useAccount();
  if (!endedSignIn) return null;
  const { pendingPhotos: count, pendingOps } = endedSignIn;
  const lines = [t('account.ended.why', LIMITS)];
  if (count > 0) lines.push(t('account.ended.photos', { count }));
  else if (pendingOps > 0) lines.push(t('account.ended.changes'));
  return <Banner tone="warning" title={t('account.ended.title')} message={lines.join('\n\n')} />;
};

export default EndedSignIn;
