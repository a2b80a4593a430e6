import { t } from 'i18next';
import { confirm } from '../common/confirm';

// A page cannot open the browser's settings, so it says where they are.
export const openSettings = async () => {
  const allowed = await confirm({
    title: t('run.camera.browserTitle'),
    message: t('run.camera.browserSteps'),
    confirmLabel: t('run.camera.reload'),
  });
  if (allowed) window.location.reload();
};
