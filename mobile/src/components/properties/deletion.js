import { DAY_MS, LIMITS } from '@rental-checklist/core';
import { t } from 'i18next';
import { perform } from '../../store/actions';
import { formatDateTime } from '../../utils/dates';
import { showSuccess } from '../common/errorText';

export const describeDeletion = ({ deletedAt, purgedAt }) => {
  if (purgedAt) return t('properties.purged');
  const deadline = Date.parse(deletedAt) + LIMITS.graceDays * DAY_MS;
  return t('properties.restorableUntil', { time: formatDateTime(deadline) });
};

export const restoreProperty = async ({ id, name }) => {
  await perform('property.restore', { id });
  showSuccess(t('properties.restored', { name }));
};
