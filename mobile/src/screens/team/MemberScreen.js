import { can } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import { showError } from '../../components/common/errorText';
import Page from '../../components/common/Page';
import QueryView from '../../components/common/QueryView';
import InviteCode from '../../components/team/InviteCode';
import { confirmMemberChange } from '../../components/team/memberQuestion';
import RenewedCodes from '../../components/team/RenewedCodes';
import RoleChoice from '../../components/team/RoleChoice';
import { findTeamMember } from '../../queries/team';
import { perform } from '../../store/actions';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { memberName } from '../../utils/memberName';

const MemberControls = ({ member, onRemoved }) => {
  const { t } = useTranslation();
  const { member: me, workspace } = useAccount();
  const { id } = member;
  const removal = member.state === 'invited' ? 'revoke' : 'remove';
  const agreesTo = (step, changes) => confirmMemberChange({ member, workspace }, step, changes);

  const changeRole = async (role) => {
    const step = id === me.id ? 'stepDown' : 'changeRole';
    if (await agreesTo(step, { role })) await perform('member.setRole', { id, role });
  };
  const handOver = async () => {
    if (await agreesTo('handOver', { role: 'owner' }))
      await perform('workspace.handOver', { memberId: id });
  };
  const remove = async () => {
    if (!(await agreesTo(removal, { state: 'removed' }))) return;
    await perform('member.remove', { id });
    onRemoved();
  };

  return (
    <>
      <RoleChoice value={member.role} onChange={(role) => changeRole(role).catch(showError)} />
      {can(me, 'own') && member.state === 'active' && (
        <ActionButton variant="outline" title={t('team.handOver.action')} onPress={handOver} />
      )}
      <ActionButton variant="dangerText" title={t(`team.${removal}.action`)} onPress={remove} />
    </>
  );
};

const MemberScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const query = useLocalQuery(findTeamMember, {
    memberId: route.params.memberId,
    workspaceId: workspace?.id,
  });
  return (
    <Page>
      <QueryView query={query}>
        {(member) => (
          <>
            <AppText variant="title">{memberName(member)}</AppText>
            <RenewedCodes members={[member]} />
            {member.state === 'invited' ? (
              <InviteCode invitee={member} />
            ) : (
              <AppText>{member.email}</AppText>
            )}
            {member.role === 'owner' ? (
              <Banner
                icon="ribbon"
                title={t('common.role.owner')}
                message={t('team.about.owner')}
              />
            ) : (
              <MemberControls
                member={member}
                onRemoved={() => navigation.isFocused() && navigation.goBack()}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
};

export default MemberScreen;
