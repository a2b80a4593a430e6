import { requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import { CodeField, EmailField, PasswordField } from '../../components/common/credentialFields';
import { useCheckedForm } from '../../components/common/forms';
import Page from '../../components/common/Page';
import SubmitButton from '../../components/common/SubmitButton';
import { resetPassword } from '../../store/actions';

const PasswordResetScreen = () => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: requests.resetPassword,
    defaultValues: { email: '', code: '', newPassword: '' },
    onSubmit: resetPassword,
    fieldOfRefusal: { wrong_reset_code: 'code' },
  });
  const { control, submit } = form;
  return (
    <Page showSync={false}>
      <AppText>{t('account.resetDetail')}</AppText>
      <EmailField control={control} />
      <CodeField control={control} label={t('account.resetCode')} />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} title={t('common.screen.PasswordReset')} />
    </Page>
  );
};

export default PasswordResetScreen;
