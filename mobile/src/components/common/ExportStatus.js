import { useTranslation } from 'react-i18next';
import { useLingering } from '../../utils/useLingering';
import Banner from './Banner';
import { describeErrorCode } from './errorText';

// Until then, the button's spinner says enough.
const QUIET_MS = 1000;

/** How far `useExport` has got. A banner, since a toast would be hidden behind a sheet. */
const ExportStatus = ({ underWay, stalled, megabytes, problem }) => {
  const { t } = useTranslation();
  const slow = useLingering(underWay, QUIET_MS);
  if (problem) {
    return (
      <Banner
        tone="error"
        title={t('evidence.share.failed')}
        message={describeErrorCode(problem)}
      />
    );
  }
  if (stalled) {
    return (
      <Banner
        tone="warning"
        title={t('evidence.share.stalled')}
        message={t('evidence.share.stalledDetail')}
      />
    );
  }
  if (!slow) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title={t('evidence.share.arriving', { megabytes })}
      message={t('evidence.share.arrivingDetail')}
    />
  );
};

export default ExportStatus;
