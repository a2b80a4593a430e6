import { evidenceName, formatEvidenceTime } from '@rental-checklist/core';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatTime } from '../../utils/dates';
import { dayOf } from '../../utils/wallClock';

const TrailContext = createContext(null);

/**
 * How one turnover's people and times are written: `{t, nameOf, timeOf}`, as core's words take it.
 * `shortTimeOf` has no seconds, and no date on the day that the turnover was finished, or else due.
 */
export const useTrail = () => useContext(TrailContext);

/** The trail of anything with `members` and a `timezone`, whose day is that of `at`. */
export const PlainTrailProvider = ({ members = [], timezone, at, children }) => {
  const { t, i18n } = useTranslation();
  const day = at && dayOf(at, timezone);
  // Held by value, so that a change elsewhere in the turnover does not redraw every card.
  const names = JSON.stringify(members.map((m) => [m.id, evidenceName(m, t)]));

  const trail = useMemo(() => {
    const nameById = new Map(JSON.parse(names));
    return {
      t,
      nameOf: (memberId) => nameById.get(memberId) ?? evidenceName(null, t),
      timeOf: (iso) => formatEvidenceTime(iso, timezone, i18n.language),
      shortTimeOf: (iso) =>
        (dayOf(iso, timezone) === day ? formatTime : formatDateTime)(iso, timezone),
    };
  }, [names, timezone, day, t, i18n.language]);
  return <TrailContext value={trail}>{children}</TrailContext>;
};

export const TrailProvider = ({ rows, children }) => {
  const { timezoneSnapshot, submittedAt, dueAt } = rows?.turnover ?? {};
  return (
    <PlainTrailProvider
      members={rows?.members}
      timezone={timezoneSnapshot}
      at={submittedAt ?? dueAt}
    >
      {children}
    </PlainTrailProvider>
  );
};
