import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';

/** What Verify found for one photo: `intact`, `changed` or `missing`. */
const CheckPill = ({ status }) => {
  const { t } = useTranslation();
  return <Pill tone={status === 'intact' ? 'green' : 'red'} label={t(`trail.check.${status}`)} />;
};

export default CheckPill;
