import { can } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { perform } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { formatEndOfGrace } from '../../utils/dates';
import Banner from '../common/Banner';

const DeletedWorkspaceBanner = () => {
  const { t } = useTranslation();
  const { member, workspace } = useAccount();
  if (!workspace?.deletedAt) return null;
  return (
    <Banner
      tone="error"
      title={t('errors.workspace_deleted')}
      message={t('settings.erasedOn', { time: formatEndOfGrace(workspace) })}
      actionLabel={can(member, 'own') ? t('common.restore') : undefined}
      onAction={() => perform('workspace.restore', {})}
    />
  );
};

export default DeletedWorkspaceBanner;
