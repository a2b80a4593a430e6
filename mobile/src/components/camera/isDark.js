import imageService from '../../services/imageService';
import { readPhotoBytes } from '../../store/actions';

const SAMPLE_EDGE = 32;
// Of 255. A black hob in a lit room has brighter parts than this.
const VISIBLE_LEVEL = 40;
// A standby light or the gap under a door does not make a photo usable.
const VISIBLE_SHARE = 0.05;

const visibleShareOf = (rgba) => {
  let visible = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    if (Math.max(rgba[at], rgba[at + 1], rgba[at + 2]) >= VISIBLE_LEVEL) visible += 1;
  }
  return visible / (rgba.length / 4);
};

/** Whether a stored photo is nearly black. It is only a hint, so one that cannot be read is not. */
export const isDark = (photoId) =>
  readPhotoBytes(photoId)
    .then((jpeg) => imageService.sample(jpeg, SAMPLE_EDGE))
    .then(
      (rgba) => visibleShareOf(rgba) < VISIBLE_SHARE,
      () => false,
    );
