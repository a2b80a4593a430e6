import { ensure } from '../errors.js';
import { can, canReview, canRun, everCleanerIds } from '../roles.js';
import { TRANSITIONS, workingRound } from '../turnovers.js';

const ensureUnsealed = (turnover) => ensure(turnover.state !== 'approved', 'turnover_sealed');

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

/**
 * Work on an item is taken from anyone who was ever its cleaner, since it cannot be done again. It is
 * `setAside`, on record but changing no item, if the turnover has been out of their hands meanwhile.
 */
export const needItemToWorkOn = async (scope, id, round) => {
  let item = await scope.need('turnoverItems', id);
  const turnover = await scope.need('turnovers', item.turnoverId);
  const { actor } = scope;
  ensure(everCleanerIds(turnover).includes(actor.id), 'not_assigned');
  ensureUnsealed(turnover);
  if (item.dropped)
    item = scope.update('turnoverItems', item, { dropped: false, photoRequired: false });
  const takenInRound = Math.min(round ?? turnover.round, workingRound(turnover));
  const isUnderWay =
    turnover.state === 'in_progress' || turnover.cancelledAt || turnover.withdrawnAt;
  const inHand = canRun(actor, turnover) && isUnderWay && takenInRound === workingRound(turnover);
  const setAside = turnover.formerCleanerIds.includes(actor.id) && !inHand;
  return { item, turnover, takenInRound, setAside };
};

export const needTurnoverToReview = async (scope, id) => {
  ensure(can(scope.actor, 'review'), 'forbidden');
  const turnover = await scope.need('turnovers', id);
  ensure(canReview(scope.actor, turnover), 'not_assigned');
  return turnover;
};

export const ensureTransition = (turnover, state, round) => {
  ensureOpenWork(turnover);
  ensure(!turnover.withdrawnAt, 'property_deleted');
  ensure(TRANSITIONS[turnover.state].includes(state), 'invalid_transition');
  ensureRound(turnover, round);
};
