import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { acceptInvite, setPreferences } from '../../store/actions';
import { forgetInviteLink } from '../../utils/inviteLink';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { CodeField } from '../common/credentialFields';
import { useCheckedForm } from '../common/forms';
import SubmitButton from '../common/SubmitButton';

const schema = z.object({ code: fields.code });

/** An invite to this user. `linkCode` fills in the code when they came by the link. */
const InviteCard = ({ invite: { member, workspace }, linkCode }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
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
  return (
    <Card highlighted>
      <AppText variant="cardTitle">{t('team.invitedTo', { workspace: workspace.name })}</AppText>
      <AppText>{t('team.roleIs', { role: t(`common.role.${member.role}`) })}</AppText>
      <CodeField
        control={form.control}
        label={t('team.code')}
        hint={linkCode ? undefined : t('team.codeHint')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title={t('team.accept')} />
    </Card>
  );
};

export default InviteCard;
