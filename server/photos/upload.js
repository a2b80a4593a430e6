import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { ensure, LIMITS, parseInput, Refusal, requests } from '#core';
import { canSeePhoto } from './access.js';
import { createArrivalRecorder } from './arrivals.js';
import { checkPhoto } from './damage.js';
import { openForm, throwAsRefusal } from './form.js';
import { measurePhoto } from './measure.js';
import { flushPath, storagePathFor } from './photoStore.js';
import { createWaitingRoom } from './waitingRoom.js';

const idOnly = requests.upload.pick({ id: true });

// The author may always deliver, even after removal, reassignment or cancellation.
const needOwnPhoto = async (db, user, fields) => {
  const { id } = parseInput(idOnly, fields);
  const { rows } = await sql`select p."id", p."workspaceId", "sha256", "capturedAt", "userId"
    from "photos" as p join "members" as m on m."id" = p."takenBy" where p."id" = ${id}`.execute(
    db,
  );
  const [photo] = rows;
  if (photo?.userId === user.id) return photo;
  throw new Refusal(photo && (await canSeePhoto(db, user, photo)) ? 'forbidden' : 'photo_unknown');
};

/** Resolves to `{photo, file}`. Nothing is written before the sender is known to be the author. */
const receiveFromAuthor = async ({ db, photoStore }, waitingRoom, request, form) => {
  let stream = await form.readUpToFile();
  try {
    if (form.fields.id === undefined) {
      await waitingRoom.hold(request, stream).catch(throwAsRefusal);
      await form.readToEnd();
      stream = Readable.from(waitingRoom.chunksOf(request));
    }
    const photo = await needOwnPhoto(db, request.user, form.fields);
    return { photo, file: await photoStore.receive(stream).catch(throwAsRefusal) };
  } finally {
    waitingRoom.release(request);
  }
};

const receivePhoto = async (app, waitingRoom, request) => {
  const form = openForm(request);
  const { photo, file } = await receiveFromAuthor(app, waitingRoom, request, form);
  try {
    await form.readToEnd();
    ensure(file.size > 0, 'upload_incomplete');
    const { id, capturedAt, resent } = parseInput(requests.upload, form.fields);
    const matches = photo.sha256 === file.sha256 && photo.capturedAt === capturedAt;
    ensure(photo.id === id && matches, 'photo_mismatch');

    const [found] = await Promise.all([
      measurePhoto(file.path, photo.workspaceId),
      flushPath(file.path),
    ]);
    ensure(found, 'not_jpeg');
    const longEdge = Math.max(found.fileWidth, found.fileHeight);
    ensure(longEdge <= LIMITS.photoPixels, 'photo_too_many_pixels');

    const storagePath = storagePathFor(photo);
    await app.photoStore.keep(file, storagePath);
    return { id, workspaceId: photo.workspaceId, storagePath, resent, ...found };
  } catch (error) {
    await app.photoStore.discard(file);
    throw error;
  }
};

/** The upload route's handler. The bytes are on disk before the database says so, then it replies. */
export const createUploadHandler = (app) => {
  const recordArrival = createArrivalRecorder(app);
  const waitingRoom = createWaitingRoom();
  return async (request) => {
    const arrival = await receivePhoto(app, waitingRoom, request);
    const { storagePath } = arrival;
    const photo = await recordArrival(arrival);
    // A purge took the photo's record while its bytes were on their way.
    if (!photo) await app.photoStore.erase(storagePath);
    ensure(photo, 'photo_unknown');
    if (photo.damagedAt) await checkPhoto(app, photo);
    return { storagePath, uploadedAt: photo.uploadedAt };
  };
};
