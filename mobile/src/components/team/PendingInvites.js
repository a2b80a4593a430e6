import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import { forgetInviteLink, useInviteLink } from '../../utils/inviteLink';
import Banner from '../common/Banner';
import InviteCard from './InviteCard';

const PendingInvites = () => {
  const { t } = useTranslation();
  const { invites, user, serverUrl } = useAccount();
  const link = useInviteLink();
  const forSomeoneElse =
    link && (link.email !== user?.email || (link.server ?? serverUrl) !== serverUrl);
  const linkCode = forSomeoneElse ? undefined : link?.code;
  return (
    <>
      {forSomeoneElse && (
        <Banner
          tone="warning"
          title={t('team.otherAccount', { email: link.email })}
          message={t('team.otherAccountDetail')}
          actionLabel={t('common.close')}
          onAction={forgetInviteLink}
        />
      )}
      {invites.map((invite) => (
        <InviteCard key={`${invite.member.id} ${linkCode}`} invite={invite} linkCode={linkCode} />
      ))}
    </>
  );
};

export default PendingInvites;
