import { can, DAY_MS, LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { perform } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { formatDateTime } from '../../utils/dates';
import Banner from '../common/Banner';

const DeletedWorkspaceBanner = () => {
  const { t } = useTranslation();
  const { member, workspace } = useAccount();
  if (!workspace?.deletedAt) return null;
  const time = formatDateTime(Date.parse(workspace.deletedAt) + LIMITS.graceDays * DAY_MS);
  return (
    <Banner
      tone="error"
      title={t('errors.workspace_deleted')}
      message={t('settings.erasedOn', { time })}
      actionLabel={can(member, 'own') ? t('common.restore') : undefined}
      onAction={() => perform('workspace.restore', {})}
    />
  );
};

export default DeletedWorkspaceBanner;
