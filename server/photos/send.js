import { open } from 'node:fs/promises';

const openOriginal = async (app, { storagePath }) => {
  const handle = await open(app.photoStore.pathOf(storagePath));
  return { length: (await handle.stat()).size, body: handle.createReadStream() };
};

const openPreview = async (app, { storagePath }) => {
  const body = await app.previews.read(storagePath);
  return { length: body.length, body };
};

/** Replies with a photo that the caller has checked, in the `size` that was asked for. */
export const sendPhotoFile = async (app, photo, size, reply, headers) => {
  const { length, body } = await (size === 'thumb' ? openPreview : openOriginal)(app, photo);
  return reply
    .headers({ ...headers, 'content-length': length })
    .type('image/jpeg')
    .send(body);
};
