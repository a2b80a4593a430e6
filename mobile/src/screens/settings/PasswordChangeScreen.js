import { requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import { PasswordField } from '../../components/common/credentialFields';
import { showSuccess } from '../../components/common/errorText';
import FormProblem from '../../components/common/FormProblem';
import { useCheckedForm } from '../../components/common/forms';
import Page from '../../components/common/Page';
import { changePassword } from '../../store/actions';

const PasswordChangeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: requests.changePassword,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      showSuccess(t('settings.passwordChanged'));
      navigation.goBack();
    },
    fieldOfRefusal: { wrong_password: 'password' },
  });
  const { control, submit } = form;
  return (
    <Page footer={<ActionButton title={t('common.save')} onPress={submit} />}>
      <PasswordField control={control} label={t('settings.currentPassword')} />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={submit}
      />
      <AppText variant="meta">{t('settings.passwordDetail')}</AppText>
      <FormProblem form={form} />
    </Page>
  );
};

export default PasswordChangeScreen;
