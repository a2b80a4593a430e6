import { t } from 'i18next';
import { sameDayQuery } from '../../queries/turnovers';
import { readOnce } from '../../store/readOnce';
import { formatDateTime } from '../../utils/dates';
import { confirm } from '../common/confirm';

/** Asks about a due time that has passed, or whose day has a turnover. Resolves to whether to go on. */
export const confirmDueTime = async (due) => {
  const twin = await readOnce(sameDayQuery, due);
  const timeOf = ({ dueAt }) => ({ time: formatDateTime(dueAt, due.timeZone) });
  const doubts = [
    Date.parse(due.dueAt) < Date.now() && t('properties.duePassed', timeOf(due)),
    twin && t('properties.dueTaken', timeOf(twin)),
  ].filter(Boolean);
  if (doubts.length === 0) return true;
  return confirm({
    title: t('properties.dueDoubt'),
    message: doubts.join(' '),
    confirmLabel: t('properties.dueConfirm'),
  });
};
