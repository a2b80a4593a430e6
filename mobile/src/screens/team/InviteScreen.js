import { OPS } from '@rental-checklist/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import { EmailField } from '../../components/common/credentialFields';
import FormProblem from '../../components/common/FormProblem';
import { useCheckedForm, useDiscardGuard } from '../../components/common/forms';
import Page from '../../components/common/Page';
import RoleChoice from '../../components/team/RoleChoice';
import { newId, perform } from '../../store/actions';

const schema = OPS['member.invite'].payload.omit({ id: true });

const InviteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    defaultValues: { email: '', role: 'cleaner' },
    async onSubmit(values) {
      const id = newId();
      await perform('member.invite', { id, ...values });
      markSaved();
      navigation.replace('Member', { memberId: id });
    },
    fieldOfRefusal: { already_member: 'email', already_invited: 'email' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  return (
    <Page footer={<ActionButton title={t('team.createInvite')} onPress={form.submit} />}>
      <EmailField control={form.control} autoComplete="off" hint={t('team.emailHint')} />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
      <FormProblem form={form} />
    </Page>
  );
};

export default InviteScreen;
