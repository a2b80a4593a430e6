import { can } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import { confirm } from '../../components/common/confirm';
import { showError } from '../../components/common/errorText';
import Page from '../../components/common/Page';
import QueryView from '../../components/common/QueryView';
import InviteCode from '../../components/team/InviteCode';
import RoleChoice from '../../components/team/RoleChoice';
import { findTeamMember } from '../../queries/team';
import { perform } from '../../store/actions';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { memberName } from '../../utils/memberName';

const MemberControls = ({ member, onRemoved }) => {
  const { t } = useTranslation();
  const { member: me } = useAccount();
  const { id } = member;
  const name = memberName(member);
  const removal = member.state === 'invited' ? 'revoke' : 'remove';

  const agreesTo = (step) =>
    confirm({
      title: t(`team.${step}.question`, { name }),
      message: t(`team.${step}.detail`),
      confirmLabel: t(`team.${step}.action`),
      danger: true,
    });
  const changeRole = async (role) => {
    if (id !== me.id || (await agreesTo('stepDown'))) await perform('member.setRole', { id, role });
  };
  const handOver = async () => {
    if (await agreesTo('handOver')) await perform('workspace.handOver', { memberId: id });
  };
  const remove = async () => {
    if (!(await agreesTo(removal))) return;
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
