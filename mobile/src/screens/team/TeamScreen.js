import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import LinkCard from '../../components/common/LinkCard';
import Page from '../../components/common/Page';
import Pill from '../../components/common/Pill';
import QueryView from '../../components/common/QueryView';
import RenewedCodes from '../../components/team/RenewedCodes';
import { listTeam } from '../../queries/team';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { layout } from '../../theme';
import { memberName } from '../../utils/memberName';

const STATE_TONES = { active: 'green', invited: 'yellow', declined: 'red', removed: 'grey' };

const TeamScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const team = useLocalQuery(listTeam, { workspaceId: workspace?.id });
  const opener = ({ id, state }) =>
    state === 'removed' ? undefined : () => navigation.navigate('Member', { memberId: id });
  const invite = (
    <ActionButton
      icon="person-add-outline"
      title={t('team.inviteSomeone')}
      onPress={() => navigation.navigate('Invite')}
    />
  );
  return (
    <Page footer={invite}>
      <QueryView query={team}>
        {(members) => (
          <>
            <RenewedCodes members={members} />
            {members.map((member) => (
              <LinkCard
                key={member.id}
                icon={member.userId ? 'person-circle-outline' : 'mail-outline'}
                title={member.userId ? memberName(member) : member.email}
                detail={member.state === 'active' && member.email}
                onPress={opener(member)}
              >
                <View style={layout.wrap}>
                  <Pill tone="blue" label={t(`common.role.${member.role}`)} />
                  <Pill
                    tone={STATE_TONES[member.shownState]}
                    label={t(`team.state.${member.shownState}`)}
                  />
                </View>
              </LinkCard>
            ))}
            {members.length === 1 && (
              <EmptyState
                icon="people-outline"
                title={t('team.alone')}
                message={t('team.aloneDetail')}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
};

export default TeamScreen;
