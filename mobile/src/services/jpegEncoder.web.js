import { LIMITS } from '@rental-checklist/core';

let worker = null;

const startWorker = () => {
  const started = new Worker(new URL('./jpegWorker.web', window.location.href));
  started.addEventListener('error', () => {
    worker = null;
  });
  return started;
};

/** Loads the worker at once: a first visit may lose its signal before the app is cached. */
export const warmUpEncoder = () => (worker ??= startWorker());

/** `{jpeg, width, height}` from a file or a camera frame, off the main thread. A frame is used up. */
export const encodeJpeg = (source, quality) =>
  new Promise((resolve, reject) => {
    const encoder = warmUpEncoder();
    const { port1, port2 } = new MessageChannel();
    const settle = ({ encoded, error }) => {
      port1.close();
      encoder.removeEventListener('error', fail);
      if (encoded) resolve(encoded);
      else reject(error);
    };
    const fail = () => settle({ error: new Error('The JPEG encoder did not start.') });
    encoder.addEventListener('error', fail);
    port1.onmessage = ({ data }) => settle(data);
    const moved = source instanceof Blob ? [port2] : [port2, source];
    encoder.postMessage({ source, longEdge: LIMITS.photoLongEdge, quality }, moved);
  });
