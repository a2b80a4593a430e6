import { sealStateOf } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';
import { useTrail } from './TrailContext';

const LOOKS = {
  sealed: { tone: 'success', icon: 'lock-closed' },
  pending: { tone: 'info', icon: 'hourglass-outline' },
  unsealed: { tone: 'warning', icon: 'lock-open-outline' },
  broken: { tone: 'error' },
};

/** `broken` is for a sealed turnover that has failed Verify. */
const SealBanner = ({ turnover, broken }) => {
  const { t } = useTranslation();
  const { timeOf } = useTrail();
  const { sealedAt, cancelledAt } = turnover;
  if (cancelledAt) {
    return (
      <Banner
        {...LOOKS.unsealed}
        title={t('evidence.cancelled')}
        message={t('evidence.cancelledBody', { time: timeOf(cancelledAt) })}
      />
    );
  }
  const state = broken ? 'broken' : sealStateOf({ sealed: Boolean(sealedAt), turnover });
  return (
    <Banner
      {...LOOKS[state]}
      title={t(`trail.seal.${state}.title`)}
      message={t(`trail.seal.${state}.body`, { time: sealedAt && timeOf(sealedAt) })}
    />
  );
};

export default SealBanner;
