import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import { showError } from '../../components/common/errorText';
import { useCheckedForm } from '../../components/common/forms';
import LinkCard from '../../components/common/LinkCard';
import Page from '../../components/common/Page';
import Pill from '../../components/common/Pill';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import Departures from '../../components/team/Departures';
import PendingInvites from '../../components/team/PendingInvites';
import { useUnreadByMember } from '../../components/team/useUnreadByMember';
import { chooseWorkspace, createWorkspace } from '../../store/actions';
import { useAccount } from '../../store/hooks';

const schema = z.object({ name: fields.name });

const WorkspacesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, memberships, invites, member: chosen } = useAccount();
  const unread = useUnreadByMember();
  const form = useCheckedForm({
    schema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => createWorkspace(name),
  });
  const open = ({ id, workspaceId }) =>
    id === chosen?.id ? navigation.goBack() : chooseWorkspace(workspaceId).catch(showError);
  const isNew = memberships.length + invites.length === 0;

  return (
    <Page>
      <Departures />
      {memberships.map(({ member, workspace }) => (
        <LinkCard
          key={member.id}
          icon={member.id === chosen?.id ? 'checkmark-circle' : 'ellipse-outline'}
          title={workspace.name}
          detail={t(`common.role.${member.role}`)}
          highlighted={member.id === chosen?.id}
          onPress={() => open(member)}
        >
          {unread[member.id] > 0 && (
            <Pill tone="red" label={t('inbox.unreadCount', { count: unread[member.id] })} />
          )}
        </LinkCard>
      ))}
      <PendingInvites />
      <Card>
        <AppText variant="section">{t('team.newWorkspace')}</AppText>
        <AppText>{t('team.newWorkspaceDetail')}</AppText>
        <TextField
          control={form.control}
          name="name"
          label={t('team.workspaceName')}
          onSubmitEditing={form.submit}
        />
        <SubmitButton
          form={form}
          variant={isNew ? 'filled' : 'outline'}
          title={t('team.createWorkspace')}
        />
      </Card>
      {isNew && (
        <AppText variant="meta">{t('team.awaitingInvite', { email: user?.email })}</AppText>
      )}
      {!chosen && (
        <LinkCard
          icon="settings-outline"
          title={t('common.screen.Settings')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      )}
    </Page>
  );
};

export default WorkspacesScreen;
