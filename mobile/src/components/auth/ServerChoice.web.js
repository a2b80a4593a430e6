import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import { appInviteLink, useInviteLink } from '../../utils/inviteLink';
import ActionButton from '../common/ActionButton';

/** The web app talks only to its own server, and can hand an invite on to the phone app. */
const ServerChoice = () => {
  const { t } = useTranslation();
  const { serverUrl } = useAccount();
  const invite = useInviteLink();
  if (!invite) return null;
  return (
    <ActionButton
      small
      variant="text"
      icon="phone-portrait-outline"
      title={t('account.openInApp')}
      onPress={() => window.location.assign(appInviteLink(serverUrl, invite))}
    />
  );
};

export default ServerChoice;
