import { MINUTE_MS } from '@rental-checklist/core';
import { SHARED_FORMATS } from './sharedFormats';

/** In a browser, sharing is a download. */
const shareTargetService = {
  startCopy(format, fileName) {
    // As blobs, which the browser may move to disk.
    const parts = [];
    return {
      append: (bytes) => parts.push(new Blob([bytes])),
      discard: () => {},

      async offer() {
        const href = URL.createObjectURL(
          new Blob(parts, { type: SHARED_FORMATS[format].mimeType }),
        );
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
      },
    };
  },
};

export default shareTargetService;
