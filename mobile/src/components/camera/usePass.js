import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWhen } from '../../utils/useWhen';
import { showError } from '../common/errorText';
import { isDark } from './isDark';
import { useCamera } from './useCamera';

/**
 * Leads a camera through steps, one tap a photo. A step has an `id` and a `title`. `first()` and
 * `nextAfter(step, passedIds)` give them, and `save(step, shot)` resolves to the photo's id. The
 * camera moves on before that; `onEnd(step)` waits for it, and for an answer if the last shot is dark.
 */
export const usePass = ({ first, nextAfter, save, onEnd }) => {
  const camera = useCamera();
  const [step, setStep] = useState(first);
  const [passed, setPassed] = useState(new Set());
  const [lastShot, setLastShot] = useState(null);
  const [dark, setDark] = useState(null);
  const [ended, setEnded] = useState(false);
  const saving = useRef(null);
  // A slow camera answers after the user may have skipped on, or turned back for a retake.
  const shownId = useRef(step.id);
  const latestShots = useRef(new Map()).current;
  const next = nextAfter(step, passed);

  useWhen(useIsFocused() && ended, () => onEnd(step));

  const turnTo = (other) => {
    shownId.current = other.id;
    setStep(other);
  };
  const isStillShown = () => shownId.current === step.id;

  const advance = () => {
    setPassed((ids) => new Set(ids).add(step.id));
    if (isStillShown()) turnTo(next);
  };

  const finish = async () => {
    // The shot on its way belongs to this pass.
    if (camera.isShooting()) return;
    await Promise.allSettled([saving.current]);
    setEnded(true);
  };

  const keep = async (shot) => {
    saving.current = save(step, shot);
    latestShots.set(step.id, shot);
    setLastShot({ step, shot });
    if (dark?.step.id === step.id) setDark(null);
    if (next) advance();
    try {
      const photoId = await saving.current;
      setLastShot((last) => (last?.shot === shot ? { step, photoId } : last));
      const tooDark = await isDark(photoId);
      if (latestShots.get(step.id) !== shot) return;
      if (tooDark) setDark({ step, wasLast: !next });
      else if (!next && isStillShown()) await finish();
    } catch (error) {
      showError(error);
      setLastShot(null);
      turnTo(step);
    }
  };

  const retake = (earlier) => {
    turnTo(earlier);
    setLastShot(null);
    if (dark?.step.id === earlier.id) setDark(null);
  };

  return {
    camera,
    step,
    next,
    passed,
    lastShot,
    darkStep: dark?.step,
    keep,
    retake,
    finish,
    moveOn: () => (next ? advance() : finish()),
    acceptDark: () => (dark.wasLast && !next ? finish() : setDark(null)),
  };
};
