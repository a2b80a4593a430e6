import { ensure } from '../errors.js';
import { can, canReview, canRun } from '../roles.js';
import { TRANSITIONS } from '../turnovers.js';

export const ensureUnsealed = (turnover) =>
  ensure(turnover.state !== 'approved', 'turnover_sealed');

export const ensureOpenWork = (turnover) => {
  ensureUnsealed(turnover);
  ensure(!turnover.cancelledAt, 'turnover_cancelled');
};

export const ensureRound = (turnover, round) =>
  ensure(round === undefined || round === turnover.round, 'stale_round');

export const needTurnoverToRun = async (scope, id) => {
  const turnover = await scope.need('turnovers', id);
  ensure(canRun(scope.actor, turnover), 'not_assigned');
  return turnover;
};

export const needTurnoverToReview = async (scope, id) => {
  ensure(can(scope.actor, 'review'), 'forbidden');
  const turnover = await scope.need('turnovers', id);
  ensure(canReview(scope.actor, turnover), 'not_assigned');
  return turnover;
};

export const ensureTransition = (turnover, state, round) => {
  ensureOpenWork(turnover);
  ensure(TRANSITIONS[turnover.state].includes(state), 'invalid_transition');
  ensureRound(turnover, round);
};
