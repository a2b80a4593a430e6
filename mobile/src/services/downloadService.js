import { MINUTE_MS, replies, SECOND_MS } from '@rental-checklist/core';
import { fetch } from 'expo/fetch';
import { SyncError } from '../utils/syncError';

const STALLED_MS = 15 * SECOND_MS;
// The server checks every photo before its first byte.
const DEAD_MS = MINUTE_MS;

/*
 * `fetch`, since it streams and sets no time limit. The file system's own downloader gives up on
 * Android after ten silent seconds, and XHR holds the whole file in memory.
 */
const downloadService = {
  /** Passes a reply of any size to `onChunk`, however slowly it comes. Only silence ends it. */
  async stream({ url, headers, signal }, { onChunk, onStall }) {
    const request = new AbortController();
    let interrupt;
    const cancel = () => interrupt();

    // On a phone, a read that follows a cut may never answer, not even to an abort.
    const patiently = (answer) => {
      let timers;
      return new Promise((resolve, reject) => {
        interrupt = (cause) => reject(new SyncError('server_unreachable', { cause }));
        timers = [setTimeout(onStall, STALLED_MS), setTimeout(interrupt, DEAD_MS)];
        answer.then(resolve, interrupt);
      }).finally(() => timers.forEach((timer) => clearTimeout(timer)));
    };

    signal.addEventListener('abort', cancel);
    try {
      const reply = await patiently(fetch(url, { headers, signal: request.signal }));
      if (!reply.ok) {
        const { data } = replies.refusal.safeParse(await patiently(reply.json()));
        throw new SyncError(data?.error.code ?? 'server_unreachable');
      }
      const reader = reply.body.getReader();
      while (true) {
        const { done, value } = await patiently(reader.read());
        if (done) return;
        onChunk(value);
      }
    } finally {
      signal.removeEventListener('abort', cancel);
      request.abort();
    }
  },
};

export default downloadService;
