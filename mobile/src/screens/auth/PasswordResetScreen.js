import { requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import { CodeField, EmailField, PasswordField } from '../../components/common/credentialFields';
import FormProblem from '../../components/common/FormProblem';
import { useCheckedForm } from '../../components/common/forms';
import Page from '../../components/common/Page';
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
      <FormProblem form={form} />
      <ActionButton title={t('common.screen.PasswordReset')} onPress={submit} />
    </Page>
  );
};

export default PasswordResetScreen;
