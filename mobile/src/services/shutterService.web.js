import { encodeJpeg } from './jpegEncoder.web';

// A browser gives 640×480 unless it is asked for more.
const CAMERA = { facingMode: 'environment', width: 1920, height: 1440 };
// The shot is compressed once more before it is stored.
const SHOT_QUALITY = 0.92;
const FRAME_TRIES = 5;

const isEmpty = (bitmap) => {
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return context.getImageData(0, 0, 1, 1).data[3] === 0;
};

// Now and then WebKit copies nothing from a playing video, which would be saved as a white photo.
const copyFrame = async (video) => {
  for (let tries = 0; tries < FRAME_TRIES; tries += 1) {
    const bitmap = await createImageBitmap(video);
    if (!isEmpty(bitmap)) return bitmap;
    bitmap.close();
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  }
  throw new Error('The camera gives no picture.');
};

// A VideoFrame costs no copy, but only a browser that knows its rotation draws it upright.
const catchFrame = (video) =>
  'rotation' in (window.VideoFrame?.prototype ?? {}) ? new VideoFrame(video) : copyFrame(video);

/**
 * Not on expo-camera, whose web half asks for no size, overwrites ours with manual focus, and
 * encodes on the main thread.
 */
const shutterService = {
  /** Resolves to the camera's stream. The browser asks the user whenever it has to. */
  open: async () => navigator.mediaDevices.getUserMedia({ video: CAMERA }),

  /** Turns autofocus on and sets the torch, on a camera that has them. */
  async adjust(track, torch) {
    const able = track.getCapabilities();
    const advanced = [
      able.focusMode?.includes('continuous') && { focusMode: 'continuous' },
      able.torch && { torch },
    ].filter(Boolean);
    if (advanced.length > 0) await track.applyConstraints({ advanced });
  },

  async shoot(video) {
    // A stopped camera leaves its last picture on show, which must not pass for a new one.
    const [track] = video.srcObject.getVideoTracks();
    if (track.readyState !== 'live' || track.muted || video.paused) {
      throw new Error('The camera has stopped.');
    }
    const encoding = encodeJpeg(await catchFrame(video), SHOT_QUALITY);
    return { uri: encoding.then(({ jpeg }) => URL.createObjectURL(jpeg)) };
  },

  release: (uri) => URL.revokeObjectURL(uri),
};

export default shutterService;
