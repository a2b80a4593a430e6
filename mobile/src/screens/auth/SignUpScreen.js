import { requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ServerChoice from '../../components/auth/ServerChoice';
import ActionButton from '../../components/common/ActionButton';
import Banner from '../../components/common/Banner';
import { EmailField, NameField, PasswordField } from '../../components/common/credentialFields';
import { useCheckedForm } from '../../components/common/forms';
import Page from '../../components/common/Page';
import SubmitButton from '../../components/common/SubmitButton';
import { signUp } from '../../store/actions';
import { useInviteLink } from '../../utils/inviteLink';

const SignUpScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const invite = useInviteLink();
  const form = useCheckedForm({
    schema: requests.signUp,
    defaultValues: { displayName: '', email: invite?.email ?? '', password: '' },
    onSubmit: signUp,
    fieldOfRefusal: { email_taken: 'email', sign_up_closed: 'email' },
  });
  const { control, submit } = form;
  return (
    <Page showSync={false}>
      {invite && (
        <Banner
          icon="mail-open"
          title={t('account.invited')}
          message={t('account.invitedDetail')}
        />
      )}
      <NameField control={control} />
      <EmailField control={control} />
      <PasswordField isNew control={control} onSubmitEditing={submit} />
      <SubmitButton form={form} title={t('account.signUp')} />
      <ActionButton
        variant="text"
        title={t('account.haveAccount')}
        onPress={() => navigation.popTo('SignIn')}
      />
      <ServerChoice />
    </Page>
  );
};

export default SignUpScreen;
