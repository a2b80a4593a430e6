import { canReview, canRun, isOpenWork } from '@rental-checklist/core';

/** The screen on which this member wants this turnover; each takes `{turnoverId}`. */
export const turnoverRoute = (member, turnover) => {
  if (!isOpenWork(turnover)) return 'Evidence';
  if (canRun(member, turnover) && turnover.state !== 'submitted') return 'TurnoverRun';
  return canReview(member, turnover) ? 'TurnoverReview' : 'TurnoverRun';
};
