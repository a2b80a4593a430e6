import { requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { findInvite } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { openInviteLink } from '../../utils/inviteLink';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { CodeField } from '../common/credentialFields';
import { useCheckedForm } from '../common/forms';
import SubmitButton from '../common/SubmitButton';

/** Reaches an invite that the many others keep off the list. */
const InviteFinder = () => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const form = useCheckedForm({
    schema: requests.findInvite,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await findInvite({ code });
      openInviteLink({ code, email: user.email });
    },
    fieldOfRefusal: { invite_code_wrong: 'code' },
  });
  return (
    <Card>
      <AppText>{t('team.manyInvites')}</AppText>
      <CodeField control={form.control} label={t('team.code')} onSubmitEditing={form.submit} />
      <SubmitButton form={form} variant="outline" title={t('team.findInvite')} />
    </Card>
  );
};

export default InviteFinder;
