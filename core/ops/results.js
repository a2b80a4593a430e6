import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { byPosition, workingRound } from '../turnovers.js';
import { ensureRound, needItemToWorkOn } from './guards.js';

export const NO_RESULT = { status: 'pending', photoId: null, naReason: null };

const RESULTS = {
  done: ({ photoId = null }) => ({ ...NO_RESULT, status: 'done', photoId }),
  na: ({ note }) => ({ ...NO_RESULT, status: 'na', naReason: note }),
  undone: () => NO_RESULT,
};

/** An op of the cleaner's on one item. `work` gets what it needs to write and to log. */
const onItem = (shape, work) => ({
  subject: 'turnoverItems',
  duringGrace: true,
  sets: work ? 'result' : 'note',
  payload: z.object({ id: fields.id, round: fields.round.optional(), ...shape }),
  reads: ({ photoId }) => [['photos', photoId]],
  async run(scope, payload) {
    const { id, round } = payload;
    const { item, turnover, setAside, takenInRound } = await needItemToWorkOn(scope, id, round);
    if (!setAside) {
      // A cleaner who was offline could not open a turnover that was called off meanwhile.
      const calledOff =
        (turnover.cancelledAt || turnover.withdrawnAt) && turnover.state !== 'submitted';
      ensureRound({ round: calledOff ? workingRound(turnover) : turnover.round }, round);
      ensure(calledOff || turnover.state === 'in_progress', 'invalid_transition');
    }
    const write = async (key, changes) =>
      setAside ||
      scope.mergeTogether('turnoverItems', await scope.need('turnoverItems', id), key, changes);
    const log = (type, details) =>
      scope.logEvent(turnover.id, type, {
        turnoverItemId: id,
        round: takenInRound,
        setAside,
        ...details,
      });
    const setResult = async (type, details = {}) => {
      await write(`result${takenInRound}`, { ...RESULTS[type](details), reviewerId: null });
      // A photo has its own event.
      if (!details.photoId) await log(type, details);
    };
    await work?.({ scope, item, setResult }, payload);
    if (payload.note === undefined) return;
    await write('note', { note: payload.note });
    await log('noted', { note: payload.note });
  },
});

export const resultOps = {
  'turnoverItem.complete': onItem(
    { photoId: fields.id.nullish(), note: fields.itemNote.optional() },
    async (
      { scope, item, setResult },
      { note, photoId = note === undefined ? null : item.photoId },
    ) => {
      ensure(photoId || !item.photoRequired, 'photo_required');
      const photo = await scope.find('photos', photoId);
      ensure(
        !photoId || (photo?.turnoverItemId === item.id && photo.purpose === 'result'),
        'photo_unknown',
      );
      await setResult('done', { photoId });
    },
  ),
  'turnoverItem.skip': onItem({ naReason: fields.naReason }, ({ setResult }, { naReason }) =>
    setResult('na', { note: naReason }),
  ),
  'turnoverItem.undo': onItem({}, ({ setResult }) => setResult('undone')),
  'turnoverItem.annotate': onItem({ note: fields.itemNote }),
};

/** Puts the work that was set aside back on the items of a cleaner who has the turnover again. */
export const takeBackWork = async (scope, turnover) => {
  const { id, state, round, cleanerId, formerCleanerIds } = turnover;
  if (!['scheduled', 'in_progress'].includes(state) || !formerCleanerIds.includes(cleanerId))
    return;
  const photos = await scope.where('photos', 'turnoverId', id);
  const isResult = (photoId) =>
    photos.some((photo) => photo.id === photoId && photo.purpose === 'result' && !photo.lostAt);
  const events = (await scope.where('events', 'turnoverId', id)).filter(
    (event) => event.round === round,
  );
  const own = new Map();
  const doneByOthers = new Set();
  for (const event of events.sort(byPosition)) {
    const { type, turnoverItemId, actorId, setAside, note } = event;
    const result = RESULTS[type === 'photo' && isResult(event.photoId) ? 'done' : type]?.(event);
    const changes = type === 'noted' ? { note } : result;
    if (changes && actorId === cleanerId)
      own.set(turnoverItemId, { ...own.get(turnoverItemId), ...changes });
    if (result && !setAside)
      doneByOthers[actorId !== cleanerId && result !== NO_RESULT ? 'add' : 'delete'](
        turnoverItemId,
      );
  }
  for (const [itemId, changes] of own) {
    if (!doneByOthers.has(itemId))
      scope.update('turnoverItems', await scope.need('turnoverItems', itemId), changes);
  }
};
