const encode = ({ picture, size: { width, height }, quality }) => {
  try {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    // JPEG has no transparency, and would show black instead.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    return canvas.convertToBlob({ type: 'image/jpeg', quality });
  } finally {
    picture.close();
  }
};

self.onmessage = async ({ data, ports: [reply] }) => {
  try {
    reply.postMessage({ jpeg: await encode(data) });
  } catch (error) {
    reply.postMessage({ error });
  }
};
