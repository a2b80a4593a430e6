import { can, LIMITS, OPS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import { showSuccess } from '../../components/common/errorText';
import { useCheckedForm, useDiscardGuard } from '../../components/common/forms';
import Page from '../../components/common/Page';
import SubmitButton from '../../components/common/SubmitButton';
import TextField from '../../components/common/TextField';
import DeletedWorkspaceBanner from '../../components/team/DeletedWorkspaceBanner';
import { perform } from '../../store/actions';
import { useAccount } from '../../store/hooks';

/** Both of this screen's ops take just a name. */
const NameForm = ({ op, label, stored, button, onDone }) => {
  const form = useCheckedForm({
    schema: OPS[op].payload,
    stored,
    defaultValues: { name: '' },
    async onSubmit(_, changes) {
      if (changes.name) await perform(op, changes);
      onDone?.();
    },
    fieldOfRefusal: { name_mismatch: 'name' },
  });
  useDiscardGuard(Boolean(stored) && form.formState.isDirty);
  return (
    <>
      <TextField control={form.control} name="name" label={label} />
      <SubmitButton form={form} {...button} />
    </>
  );
};

const WorkspaceEditScreen = () => {
  const { t } = useTranslation();
  const { member, workspace } = useAccount();
  const live = workspace && !workspace.deletedAt;
  return (
    <Page>
      <DeletedWorkspaceBanner />
      {live && (
        <Card>
          <NameForm
            op="workspace.save"
            label={t('team.workspaceName')}
            stored={workspace}
            button={{ title: t('common.save') }}
            onDone={() => showSuccess(t('settings.saved'))}
          />
        </Card>
      )}
      {live && can(member, 'own') && (
        <Card>
          <AppText variant="section">{t('settings.deleteWorkspace')}</AppText>
          <AppText>{t('settings.deleteWorkspaceDetail', LIMITS)}</AppText>
          <NameForm
            op="workspace.delete"
            label={t('settings.typeName', { name: workspace.name })}
            button={{ title: t('settings.deleteWorkspace'), variant: 'danger' }}
          />
        </Card>
      )}
    </Page>
  );
};

export default WorkspaceEditScreen;
