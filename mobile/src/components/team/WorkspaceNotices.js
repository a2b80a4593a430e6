import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import { useInviteLink } from '../../utils/inviteLink';
import Banner from '../common/Banner';
import DeletedWorkspaceBanner from './DeletedWorkspaceBanner';
import Departures from './Departures';
import PendingInvites from './PendingInvites';
import { useUnreadByMember } from './useUnreadByMember';

/** What the home screen has to say beyond this workspace's properties. */
const WorkspaceNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, invites } = useAccount();
  const link = useInviteLink();
  const newsElsewhere = Object.keys(useUnreadByMember()).some((id) => id !== member?.id);
  const toWorkspaces = {
    actionLabel: t('team.seeWorkspaces'),
    onAction: () => navigation.navigate('Workspaces'),
  };
  return (
    <>
      <DeletedWorkspaceBanner />
      <Departures />
      {link && <PendingInvites />}
      {!link && invites.length > 0 && (
        <Banner
          icon="mail-open"
          title={t('team.invitedTo', { workspace: invites[0].workspace.name })}
          {...toWorkspaces}
        />
      )}
      {newsElsewhere && (
        <Banner icon="notifications" title={t('team.newsElsewhere')} {...toWorkspaces} />
      )}
    </>
  );
};

export default WorkspaceNotices;
