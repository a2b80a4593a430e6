import { MINUTE_MS } from '@rental-checklist/core';
import { shareFailure, SHARED_FORMATS } from './sharedFormats';

const store = async (content, format, fileName) =>
  new File([content], fileName, { type: SHARED_FORMATS[format].mimeType });

const unreachable = (cause) => {
  throw shareFailure({ cause });
};

/** In a browser, sharing is a download. */
const shareTargetService = {
  store,

  async download({ url, headers }, format, fileName) {
    const reply = await fetch(url, { headers, cache: 'no-store' }).catch(unreachable);
    if (!reply.ok) throw shareFailure({ status: reply.status });
    return store(await reply.blob().catch(unreachable), format, fileName);
  },

  readTail: async (file, length) => new Uint8Array(await file.slice(-length).arrayBuffer()),

  async offer(file) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  },
};

export default shareTargetService;
