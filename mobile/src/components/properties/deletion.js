import { t } from 'i18next';
import { perform } from '../../store/actions';
import { formatEndOfGrace } from '../../utils/dates';
import { showSuccess } from '../common/errorText';

export const describeDeletion = (property) =>
  property.purgedAt
    ? t('properties.purged')
    : t('properties.restorableUntil', { time: formatEndOfGrace(property) });

export const restoreProperty = async ({ id, name }) => {
  await perform('property.restore', { id });
  showSuccess(t('properties.restored', { name }));
};
