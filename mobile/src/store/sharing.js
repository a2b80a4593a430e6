import downloadService from '../services/downloadService';
import { loadZip } from '../services/loadZip';
import { SHARED_FORMATS } from '../services/sharedFormats';
import shareTargetService from '../services/shareTargetService';
import { backoffMs } from '../sync/retry';
import { nameFullDisk, SyncError } from '../utils/syncError';
import { readPhotoBytes, requestFor } from './actions';

const TAIL_BYTES = 32;
// The server makes each export afresh, so one that is cut off has to start again.
const RESTARTS = 3;

/** Nothing is offered unless `fill(append)` resolves. */
const shareCopy = async ({ format, fileName }, fill) => {
  let copy;
  try {
    copy = shareTargetService.startCopy(format, fileName);
    await fill(copy.append);
  } catch (error) {
    copy?.discard();
    throw nameFullDisk(error);
  }
  await copy.offer();
};

/** The photo's exact bytes. One that is on this device needs no connection. */
export const sharePhoto = async (photoId, fileName) => {
  const bytes = await readPhotoBytes(photoId);
  await shareCopy({ format: 'jpg', fileName }, (append) => append(bytes));
};

/** A share sheet takes one file, so `photos` (each `{photoId, fileName}`) and `text` go as a ZIP. */
export const sharePhotosWithText = async (photos, text, fileName) => {
  const { strToU8, Zip, ZipPassThrough } = await loadZip();
  await shareCopy({ format: 'zip', fileName }, async (append) => {
    // Thrown inside the callback, an error would only be handed back to it.
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const flush = () => chunks.splice(0).forEach((chunk) => append(chunk));
    const add = (name, bytes) => {
      const file = new ZipPassThrough(name);
      zip.add(file);
      file.push(bytes, true);
      flush();
    };
    add('notes.txt', strToU8(text));
    for (const [index, photo] of photos.entries()) {
      add(`${index + 1}_${photo.fileName}`, new Uint8Array(await readPhotoBytes(photo.photoId)));
    }
    zip.end();
    flush();
  });
};

/**
 * Shares what the API answers at `path`, which is in one of SHARED_FORMATS. Empty values of `query`
 * are left out. `onProgress` is told `{bytes, state}`: `arriving`, `stalled` or `complete`.
 */
export const shareExport = async ({ path, query = {}, signal, onProgress, ...file }) => {
  const given = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
  const request = { ...(await requestFor(`${path}?${new URLSearchParams(given)}`)), signal };
  let bytes = 0;
  let begun = false;
  const report = (state) => onProgress({ bytes, state });

  const download = async (append) => {
    let tail = '';
    bytes = 0;
    const onChunk = (chunk) => {
      append(chunk);
      tail = (tail + String.fromCharCode(...chunk.subarray(-TAIL_BYTES))).slice(-TAIL_BYTES);
      bytes += chunk.length;
      begun = true;
      report('arriving');
    };
    await downloadService.stream(request, { onChunk, onStall: () => report('stalled') });
    // A Wi-Fi login page also answers 200.
    if (!tail.includes(SHARED_FORMATS[file.format].ending)) {
      throw new SyncError('server_unreachable', { final: true });
    }
    report('complete');
  };

  for (let attempt = 1; !signal.aborted; attempt += 1) {
    try {
      return await shareCopy(file, download);
    } catch (error) {
      const cutOff = begun && error.code === 'server_unreachable' && !error.final;
      if (!cutOff || signal.aborted) throw error;
      if (attempt > RESTARTS) throw new SyncError('download_cut_off', { cause: error });
      report('stalled');
      await new Promise((resolve) => setTimeout(resolve, backoffMs(attempt)));
    }
  }
};
