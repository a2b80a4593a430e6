import { t } from 'i18next';
import { showSuccess } from '../utils/errorText';

// Browsers on a laptop mostly have no share sheet.
const textShareService = {
  async share(message) {
    await navigator.clipboard.writeText(message);
    showSuccess(t('common.copied'));
  },
};

export default textShareService;
