import pLimit from 'p-limit';
import { refusedFinishesQuery, runQuery } from '../../queries/run';
import shutterService from '../../services/shutterService';
import { discardEntry, perform, takePhoto } from '../../store/actions';
import { readOnce } from '../../store/readOnce';

// The camera moves on before a shot's file is written. What the cleaner does next waits for it.
const inOrder = pLimit(1);

/** Resolves to the photo's id once the shot is safe on the device. `details` are `takePhoto`'s. */
export const saveShot = (shot, details) =>
  inOrder(async () => {
    const uri = await shot.uri;
    const photoId = await takePhoto({ ...shot, uri, ...details });
    shutterService.release(uri);
    return photoId;
  });

export const markDone = ({ round }, { id }) =>
  inOrder(() => perform('turnoverItem.complete', { id, round }));

/** Asks the database, since a screen may not show the latest shot yet. */
export const hasPhoto = ({ id: turnoverId, workspaceId }, { id }) =>
  inOrder(async () => {
    const run = await readOnce(runQuery, { turnoverId, workspaceId });
    return Boolean(run?.items.find((item) => item.id === id)?.photoId);
  });

export const markNotApplicable = ({ round }, { id }, naReason) =>
  inOrder(() => perform('turnoverItem.skip', { id, round, naReason }));

export const undoResult = ({ round }, { id }) =>
  inOrder(() => perform('turnoverItem.undo', { id, round }));

export const saveNote = ({ round }, { id }, note) =>
  inOrder(() => perform('turnoverItem.annotate', { id, round, note }));

export const submitTurnover = ({ id, round }) =>
  inOrder(async () => {
    const earlier = await readOnce(refusedFinishesQuery, id);
    await perform('turnover.submit', { id, round });
    // This one takes their place.
    for (const entryId of earlier) await discardEntry(entryId);
  });
