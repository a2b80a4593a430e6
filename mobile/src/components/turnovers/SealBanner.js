import { sealWords } from '@rental-checklist/core';
import Banner from '../common/Banner';
import { useTrail } from './TrailContext';

const LOOKS = {
  sealed: { tone: 'success', icon: 'lock-closed' },
  pending: { tone: 'info', icon: 'hourglass-outline' },
  unsealed: { tone: 'warning', icon: 'lock-open-outline' },
  broken: { tone: 'error' },
};

/** `evidence` is from core's `describeEvidence`. */
const SealBanner = ({ evidence }) => {
  const trail = useTrail();
  const { t, timeOf } = trail;
  const { cancelledAt } = evidence.turnover;
  if (cancelledAt) {
    return (
      <Banner
        {...LOOKS.unsealed}
        title={t('evidence.cancelled')}
        message={t('evidence.cancelledBody', { time: timeOf(cancelledAt) })}
      />
    );
  }
  const { title, body, damage } = sealWords(evidence, trail);
  return (
    <Banner {...LOOKS[evidence.seal.state]} title={title} message={[body, ...damage].join('\n')} />
  );
};

export default SealBanner;
