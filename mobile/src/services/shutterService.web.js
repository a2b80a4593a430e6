import { encodeJpeg, warmUpEncoder } from './jpegEncoder.web';

// A browser gives 640×480 unless it is asked for more.
const FULL_SIZE = { width: { ideal: 1920 }, height: { ideal: 1440 } };
// The shot is compressed once more before it is stored.
const SHOT_QUALITY = 0.92;

const nextEvent = (target, type) =>
  new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
const nextFrame = () => new Promise(requestAnimationFrame);

// A VideoFrame costs no copy, but only a browser that knows its rotation draws it upright.
const catchFrame = (video) =>
  'rotation' in (window.VideoFrame?.prototype ?? {})
    ? new VideoFrame(video)
    : createImageBitmap(video);

const shutterService = {
  async tune({ frame }) {
    warmUpEncoder();
    const video = frame.querySelector('video');
    // Show the whole picture that will be saved, and unmirrored like the reference.
    Object.assign(video.style, { objectFit: 'contain', transform: 'none' });
    if (video.readyState < video.HAVE_CURRENT_DATA) await nextEvent(video, 'loadeddata');
    // expo-camera sets constraints of its own a frame after loading, which would undo ours.
    await nextFrame();
    await nextFrame();
    const [track] = video.srcObject.getVideoTracks();
    await track.applyConstraints({ ...track.getConstraints(), ...FULL_SIZE });
    const { width, height } = track.getSettings();
    const stillSmall = video.videoWidth * video.videoHeight < width * height;
    if (stillSmall) await nextEvent(video, 'resize');
  },

  // expo-camera's `takePictureAsync` encodes on the main thread, which would freeze the screen.
  async shoot({ frame }) {
    const video = frame.querySelector('video');
    // A stopped camera leaves its last picture on show, which must not pass for a new one.
    const [track] = video.srcObject.getVideoTracks();
    if (track.readyState !== 'live' || track.muted) throw new Error('The camera has stopped.');
    const encoding = encodeJpeg(await catchFrame(video), SHOT_QUALITY);
    return { uri: encoding.then(({ jpeg }) => URL.createObjectURL(jpeg)) };
  },

  release: (uri) => URL.revokeObjectURL(uri),
};

export default shutterService;
