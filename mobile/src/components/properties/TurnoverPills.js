import { useTranslation } from 'react-i18next';
import { isOverdue } from '../../queries/turnovers';
import Pill from '../common/Pill';
import StatePill from '../turnovers/StatePill';

/** A turnover's state, and whatever is amiss with it at `now`. */
const TurnoverPills = ({ turnover, now }) => {
  const { t } = useTranslation();
  if (turnover.withdrawnAt) return <Pill label={t('properties.withdrawn')} />;
  const overdue = isOverdue(turnover, now);
  return (
    <>
      {!(overdue && turnover.state === 'scheduled') && <StatePill state={turnover.shownState} />}
      {overdue && <Pill tone="red" label={t('properties.agenda.overdue')} />}
      {turnover.vacant?.map((part) => (
        <Pill key={part} tone="red" label={t(`properties.vacant.${part}`)} />
      ))}
    </>
  );
};

export default TurnoverPills;
