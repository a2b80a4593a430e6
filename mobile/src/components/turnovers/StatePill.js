import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';

const TONES = {
  scheduled: 'grey',
  in_progress: 'blue',
  waiting_upload: 'yellow',
  submitted: 'yellow',
  needs_fixes: 'red',
  approved: 'green',
  cancelled: 'grey',
};

/** `state` is a turnover's `displayState`. */
const StatePill = ({ state, style }) => {
  const { t } = useTranslation();
  return <Pill label={t(`common.state.${state}`)} tone={TONES[state]} style={style} />;
};

export default StatePill;
