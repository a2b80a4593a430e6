import { t } from 'i18next';
import { showSuccess } from './errorText';

// Browsers on a laptop mostly have no share sheet.
export const shareText = async (message) => {
  await navigator.clipboard.writeText(message);
  showSuccess(t('common.copied'));
  return { action: 'copied' };
};
