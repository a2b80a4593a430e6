import { requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { acceptInvite, declineInvite, setPreferences } from '../../store/actions';
import { forgetInviteLink } from '../../utils/inviteLink';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { confirm } from '../common/confirm';
import { CodeField } from '../common/credentialFields';
import { useCheckedForm } from '../common/forms';
import SubmitButton from '../common/SubmitButton';

/** An invite to this user. `linkCode` fills in the code when they came by the link. */
const InviteCard = ({ invite: { member, workspace }, linkCode }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: requests.findInvite,
    defaultValues: { code: linkCode ?? '' },
    async onSubmit({ code }) {
      await acceptInvite({ member, code });
      forgetInviteLink();
      await setPreferences({ joinedHere: true });
    },
    fieldOfRefusal: {
      invite_code_wrong: 'code',
      invite_expired: 'code',
      too_many_attempts: 'code',
    },
  });
  const decline = async () => {
    const title = t('team.decline.question', { workspace: workspace.name });
    if (!(await confirm({ title, confirmLabel: t('team.decline.action'), danger: true }))) return;
    if (linkCode) forgetInviteLink();
    await declineInvite(member);
  };
  const hint = t(member.inviteRenewedFor ? 'team.newCodeHint' : 'team.codeHint');
  return (
    <Card highlighted>
      <AppText variant="cardTitle">{t('team.invitedTo', { workspace: workspace.name })}</AppText>
      <AppText>{t('team.roleIs', { role: t(`common.role.${member.role}`) })}</AppText>
      <CodeField
        control={form.control}
        label={t('team.code')}
        hint={linkCode ? undefined : hint}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title={t('team.accept')} />
      <ActionButton small variant="dangerText" title={t('team.decline.action')} onPress={decline} />
    </Card>
  );
};

export default InviteCard;
