import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import webAppService from '../../services/webAppService';
import Banner from '../common/Banner';

const UpdateBanner = () => {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  useEffect(() => webAppService.onUpdateReady(() => setReady(true)), []);
  if (!ready) return null;
  return (
    <Banner
      icon="sparkles"
      title={t('account.updateReady')}
      actionLabel={t('account.update')}
      onAction={webAppService.applyUpdate}
    />
  );
};

export default UpdateBanner;
