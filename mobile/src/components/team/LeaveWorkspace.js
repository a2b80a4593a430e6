import { useTranslation } from 'react-i18next';
import { perform } from '../../store/actions';
import LinkCard from '../common/LinkCard';
import { useBusyAction } from '../common/useBusyAction';
import { confirmMemberChange } from './memberQuestion';

const LeaveWorkspace = (membership) => {
  const { t } = useTranslation();
  const [leave] = useBusyAction(async () => {
    const agreed = await confirmMemberChange(membership, 'leave', { state: 'removed' });
    if (agreed) await perform('member.leave', { id: membership.member.id });
  });
  return <LinkCard icon="exit-outline" title={t('team.leave.action')} onPress={leave} />;
};

export default LeaveWorkspace;
