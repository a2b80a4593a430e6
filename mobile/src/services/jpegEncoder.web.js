let worker = null;

const startWorker = () => {
  const started = new Worker(new URL('./jpegWorker.web', window.location.href));
  started.addEventListener('error', () => {
    worker = null;
  });
  return started;
};

/** Loads the worker ahead of the first photo, while the network may still be there. */
export const warmUpEncoder = () => (worker ??= startWorker());

/** Draws `picture` at `size` and encodes it off the main thread. The picture is used up. */
export const encodeJpeg = (picture, size, quality) =>
  new Promise((resolve, reject) => {
    const encoder = warmUpEncoder();
    const { port1, port2 } = new MessageChannel();
    const settle = ({ jpeg, error }) => {
      port1.close();
      encoder.removeEventListener('error', fail);
      if (jpeg) resolve(jpeg);
      else reject(error);
    };
    const fail = () => settle({ error: new Error('The JPEG encoder did not start.') });
    encoder.addEventListener('error', fail);
    port1.onmessage = ({ data }) => settle(data);
    encoder.postMessage({ picture, size, quality }, [picture, port2]);
  });
