import { sql } from 'kysely';
import sharp from 'sharp';
import { ensure, invalidField, LIMITS, parseInput, Refusal, requests } from '#core';
import { canSeePhoto } from './access.js';
import { createArrivalRecorder } from './arrivals.js';
import { checkPhoto } from './damage.js';
import { storagePathFor } from './photoStore.js';

export const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 };

const FORM_OVERHEAD_BYTES = 64 * 1024;

const asFormRefusal = (error) => {
  // A failing disk is the server's fault, not the form's.
  if (error instanceof Refusal || (error.syscall && error.code !== 'ECONNRESET')) return error;
  const cutShort = /terminated early|unexpected end|premature|aborted/i.test(error.message);
  return new Refusal(cutShort ? 'upload_incomplete' : 'malformed_request');
};

// Stops at the limit, where the parser alone would read an endless file to its end.
const refusePastLimit = (stream) => {
  const refuse = () => stream.destroy(new Refusal('photo_too_large'));
  if (stream.truncated) refuse();
  return stream.once('limit', refuse);
};

/** Fills `form` part by part, so that the caller can discard its file whatever happens. */
const readForm = async (photoStore, request, form) => {
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  ensure(declaredBytes <= LIMITS.photoBytes + FORM_OVERHEAD_BYTES, 'photo_too_large');
  try {
    for await (const part of request.parts({ throwFileSizeLimit: false })) {
      if (part.type === 'field') form.fields[part.fieldname] = part.value;
      else if (part.fieldname !== 'file') throw invalidField('file', 'required');
      else form.file = await photoStore.receive(refusePastLimit(part.file));
    }
  } catch (error) {
    throw asFormRefusal(error);
  }
  if (!form.file) throw invalidField('file', 'required');
  ensure(form.file.size > 0, 'upload_incomplete');
};

// The author may always deliver, even after removal, reassignment or cancellation.
const needOwnPhoto = async (db, user, id) => {
  const { rows } = await sql`select p."id", p."workspaceId", "sha256", "capturedAt", "userId"
    from "photos" as p join "members" as m on m."id" = p."takenBy" where p."id" = ${id}`.execute(
    db,
  );
  const [photo] = rows;
  if (photo?.userId === user.id) return photo;
  throw new Refusal(photo && (await canSeePhoto(db, user, photo)) ? 'forbidden' : 'photo_unknown');
};

const ensureJpeg = async (path) => {
  const { format, width, height } = await sharp(path, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(() => ({}));
  ensure(format === 'jpeg', 'not_jpeg');
  ensure(Math.max(width, height) <= LIMITS.photoPixels, 'photo_too_many_pixels');
};

const receivePhoto = async ({ db, photoStore }, request) => {
  const form = { fields: {}, file: null };
  try {
    await readForm(photoStore, request, form);
    const { id, capturedAt, resent } = parseInput(requests.upload, form.fields);
    const photo = await needOwnPhoto(db, request.user, id);
    ensure(photo.sha256 === form.file.sha256 && photo.capturedAt === capturedAt, 'photo_mismatch');
    await ensureJpeg(form.file.path);
    const storagePath = storagePathFor(photo);
    await photoStore.keep(form.file, storagePath);
    return { id, workspaceId: photo.workspaceId, storagePath, resent };
  } catch (error) {
    if (form.file) await photoStore.discard(form.file);
    throw error;
  }
};

/** The upload route's handler. The bytes are on disk before the database says so, then it replies. */
export const createUploadHandler = (app) => {
  const recordArrival = createArrivalRecorder(app);
  return async (request) => {
    const arriving = receivePhoto(app, request);
    const photo = await recordArrival(arriving);
    const { storagePath } = await arriving;
    // A purge took the photo's record while its bytes were on their way.
    if (!photo) await app.photoStore.erase(storagePath);
    ensure(photo, 'photo_unknown');
    if (photo.damagedAt) await checkPhoto(app, photo);
    return { storagePath, uploadedAt: photo.uploadedAt };
  };
};
