import { can, requests } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import { confirm } from '../../components/common/confirm';
import { PasswordField } from '../../components/common/credentialFields';
import FormProblem from '../../components/common/FormProblem';
import { useCheckedForm } from '../../components/common/forms';
import Page from '../../components/common/Page';
import { deleteAccount } from '../../store/actions';
import { useAccount, useHasUnsentWork } from '../../store/hooks';

const AccountDeleteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const hasUnsentWork = useHasUnsentWork();
  const owned = memberships
    .filter(({ member, workspace }) => can(member, 'own') && !workspace.deletedAt)
    .map(({ workspace }) => workspace.name);
  const title = t('common.screen.AccountDelete');
  const form = useCheckedForm({
    schema: requests.deleteAccount,
    defaultValues: { password: '' },
    async onSubmit(credentials) {
      const question = {
        title: t('settings.deleteAccountQuestion'),
        confirmLabel: title,
        danger: true,
      };
      if (await confirm(question)) await deleteAccount(credentials);
    },
    fieldOfRefusal: { wrong_password: 'password' },
  });
  const blocked = owned.length > 0 || hasUnsentWork;
  return (
    <Page
      footer={
        <ActionButton variant="danger" title={title} disabled={blocked} onPress={form.submit} />
      }
    >
      <AppText>{t('settings.deleteAccountDetail')}</AppText>
      {owned.length > 0 && (
        <Banner tone="warning" title={t('errors.owns_workspace')} message={owned.join('\n')} />
      )}
      {hasUnsentWork && (
        <Banner
          tone="warning"
          title={t('settings.sendFirst')}
          actionLabel={t('common.screen.Outbox')}
          onAction={() => navigation.navigate('Outbox')}
        />
      )}
      <PasswordField control={form.control} />
      <FormProblem form={form} />
    </Page>
  );
};

export default AccountDeleteScreen;
