import pLimit from 'p-limit';
import shutterService from '../../services/shutterService';
import { takePhoto, perform } from '../../store/actions';

// The camera moves on before a shot's file is written. What the cleaner does next waits for it.
const inOrder = pLimit(1);

/** Resolves to the photo's id once the shot is safe on the device. */
export const saveShot = ({ round }, item, shot) =>
  inOrder(async () => {
    const uri = await shot.uri;
    const place = { turnoverItemId: item.id, round };
    const photoId = await takePhoto({ ...shot, uri, purpose: 'result', place });
    shutterService.release(uri);
    return photoId;
  });

export const markDone = ({ round }, { id }) =>
  inOrder(() => perform('turnoverItem.complete', { id, round }));

export const markNotApplicable = ({ round }, { id }, naReason) =>
  inOrder(() => perform('turnoverItem.skip', { id, round, naReason }));

export const submitTurnover = ({ id, round }) =>
  inOrder(() => perform('turnover.submit', { id, round }));
