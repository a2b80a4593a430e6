import { fitWithin } from './fitWithin';

const encode = async ({ source, longEdge, quality }) => {
  // The browser turns a file's pixels upright as it decodes them.
  const picture = source instanceof Blob ? await createImageBitmap(source) : source;
  try {
    const { displayWidth, displayHeight, width = displayWidth, height = displayHeight } = picture;
    const size = fitWithin({ width, height }, longEdge);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d');
    // JPEG has no transparency, and would show black instead.
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, size.width, size.height);
    return canvas
      .convertToBlob({ type: 'image/jpeg', quality })
      .then((jpeg) => ({ jpeg, ...size }));
  } finally {
    picture.close();
  }
};

self.onmessage = ({ data, ports: [reply] }) =>
  encode(data).then(
    (encoded) => reply.postMessage({ encoded }),
    (error) => reply.postMessage({ error }),
  );
