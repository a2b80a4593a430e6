import { LIMITS } from '@rental-checklist/core';
import { Platform } from 'react-native';
import { SyncError } from '../utils/syncError';

const smallestEnough = (sizes) =>
  sizes
    .map((size) => size.split('x').map(Number))
    .filter(([long, short]) => long >= LIMITS.photoLongEdge && long * 3 === short * 4)
    .sort(([a], [b]) => a - b)[0]
    ?.join('x');

let pictureSize;

const shutterService = {
  /**
   * Android decodes, turns and encodes the picture before it answers, at the sensor's full size
   * unless it is given one. iOS has only that size in 4:3. Resolves to undefined for the full size.
   */
  async choosePictureSize(camera) {
    if (Platform.OS !== 'android') return undefined;
    pictureSize ??= await camera?.getAvailablePictureSizesAsync().then(smallestEnough, () => {});
    return pictureSize;
  },

  knownPictureSize: () => pictureSize,

  /** Resolves when the scene is caught. In a browser `uri` is a promise: the file follows. */
  async shoot(camera) {
    const { uri } = await camera.takePictureAsync({ quality: 0.9, shutterSound: false });
    // This is all that iOS says of a write that failed.
    if (!uri) throw new SyncError('device_full');
    return { uri };
  },

  /** The caller has copied the shot. The system clears the camera's cache folder itself. */
  release: () => {},
};

export default shutterService;
