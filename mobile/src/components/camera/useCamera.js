import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import shutterService from '../../services/shutterService';
import { useLingering } from '../../utils/useLingering';

export const CAMERA_PATIENCE_MS = 8000;

const inTime = (promise) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, CAMERA_PATIENCE_MS, new Error('The camera did not answer.'));
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Asks once, and looks again when the user comes back from the settings. */
const usePermission = () => {
  const [permission, request, refresh] = useCameraPermissions();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    request().finally(() => setAsked(true));
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => listener.remove();
  }, [request, refresh]);
  if (permission?.granted) return 'granted';
  return asked ? 'denied' : 'asking';
};

/**
 * The camera behind a `<Viewfinder>`. `status` is asking, denied, starting, ready or broken.
 * `shoot` gives `{uri, capturedAt}`, where `uri` may be a promise, or null if no photo was taken.
 */
export const useCamera = () => {
  const permission = usePermission();
  const camera = useRef(null);
  const frame = useRef(null);
  const shooting = useRef(false);
  const [phase, setPhase] = useState('starting');
  const [starts, setStarts] = useState(0);
  const [missed, setMissed] = useState(false);
  const [torch, setTorch] = useState(false);
  const stuck = useLingering(permission === 'granted' && phase === 'starting', CAMERA_PATIENCE_MS);

  const restart = () => {
    setPhase('starting');
    setStarts((count) => count + 1);
  };

  const onCameraReady = async () => {
    const mounted = camera.current;
    if (!mounted) return;
    const outcome = await shutterService.tune({ frame: frame.current }).then(
      () => 'ready',
      () => 'broken',
    );
    if (camera.current === mounted) setPhase(outcome);
  };

  const shoot = async () => {
    if (shooting.current) return null;
    shooting.current = true;
    const capturedAt = new Date().toISOString();
    try {
      const parts = { camera: camera.current, frame: frame.current };
      const { uri } = await inTime(shutterService.shoot(parts));
      if (missed) setMissed(false);
      return { uri, capturedAt };
    } catch {
      setMissed(true);
      restart();
      return null;
    } finally {
      shooting.current = false;
    }
  };

  const cameraStatus = stuck ? 'broken' : phase;
  return {
    status: permission === 'granted' ? cameraStatus : permission,
    missed,
    torch,
    toggleTorch: () => setTorch(!torch),
    shoot,
    restart,
    view: { camera, frame, starts, onCameraReady, onMountError: () => setPhase('broken') },
  };
};
