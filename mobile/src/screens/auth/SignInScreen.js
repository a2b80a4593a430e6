import { requests } from '@rental-checklist/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EndedSignIn from '../../components/auth/EndedSignIn';
import ServerChoice from '../../components/auth/ServerChoice';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import { EmailField, PasswordField } from '../../components/common/credentialFields';
import { useCheckedForm } from '../../components/common/forms';
import Icon from '../../components/common/Icon';
import Page from '../../components/common/Page';
import SubmitButton from '../../components/common/SubmitButton';
import { signIn } from '../../store/actions';
import { colors, layout, radius, space } from '../../theme';
import { useInviteLink } from '../../utils/inviteLink';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const invite = useInviteLink();
  const form = useCheckedForm({
    schema: requests.signIn,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });
  const { control, setValue, submit } = form;

  // Most people who get an invite are new; the others come back to a filled-in address.
  useEffect(() => {
    if (!invite) return;
    setValue('email', invite.email);
    navigation.navigate('SignUp');
  }, [invite, navigation, setValue]);

  return (
    <Page showSync={false}>
      <View style={styles.form}>
        <View style={styles.heading}>
          <View style={styles.mark}>
            <Icon name="camera" size={34} color={colors.onDark} />
          </View>
          <AppText variant="hero" style={layout.centred}>
            {t('common.appName')}
          </AppText>
          <AppText style={layout.centred}>{t('account.tagline')}</AppText>
        </View>
        <EndedSignIn />
        <EmailField control={control} onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField control={control} onSubmitEditing={submit} />
        <SubmitButton form={form} title={t('account.signIn')} />
        <ActionButton
          variant="outline"
          title={t('account.newHere')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <ActionButton
          small
          variant="text"
          title={t('account.forgot')}
          onPress={() => navigation.navigate('PasswordReset')}
        />
        <ServerChoice />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.gap, padding: space.sm },
  heading: { alignItems: 'center', gap: space.sm, paddingTop: 40, paddingBottom: space.lg },
  mark: { padding: space.page, borderRadius: radius.photo, backgroundColor: colors.accent },
});

export default SignInScreen;
