import { SHARED_FORMATS, shareFailure } from '../services/sharedFormats';
import shareTargetService from '../services/shareTargetService';
import { evidenceRequest, readPhotoBytes } from './actions';

/** The photo's exact bytes. One that is on this device needs no connection. */
export const sharePhoto = async (photoId, fileName) => {
  const bytes = await readPhotoBytes(photoId);
  await shareTargetService.offer(await shareTargetService.store(bytes, 'jpg', fileName));
};

/** `format` is `pdf` or `zip`. Nothing is offered unless the whole file arrived. */
export const shareEvidence = async ({ turnoverId, format, language, fileName }) => {
  const request = await evidenceRequest(turnoverId, format, language);
  const copy = await shareTargetService.download(request, format, fileName);
  const tail = String.fromCharCode(...(await shareTargetService.readTail(copy, 32)));
  // A stream that was cut off, or a Wi-Fi login page, also answers 200.
  if (!tail.includes(SHARED_FORMATS[format].ending)) throw shareFailure();
  await shareTargetService.offer(copy);
};
