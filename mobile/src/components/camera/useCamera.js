import { useCallback, useRef, useState } from 'react';
import { isDeviceFull } from '../../utils/syncError';
import { useLingering } from '../../utils/useLingering';

const CAMERA_PATIENCE_MS = 8000;

const inTime = (promise) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, CAMERA_PATIENCE_MS, new Error('The camera did not answer.'));
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/**
 * The camera behind a `<Viewfinder>`. `status` is asking, denied, starting, ready or broken.
 * `shoot` gives `{uri, capturedAt}`, where `uri` may be a promise. If no photo was taken it gives
 * null, and `failure` is `missed` or `full`.
 */
export const useCamera = () => {
  const ref = useRef(null);
  const shooting = useRef(false);
  const [status, setStatus] = useState('asking');
  const [starts, setStarts] = useState(0);
  const [failure, setFailure] = useState(null);
  const [torch, setTorch] = useState(false);
  const stuck = useLingering(status === 'starting', CAMERA_PATIENCE_MS);

  const restart = useCallback(() => {
    setStatus('asking');
    setStarts((count) => count + 1);
  }, []);

  const shoot = async () => {
    shooting.current = true;
    const capturedAt = new Date().toISOString();
    try {
      const { uri } = await inTime(ref.current.shoot());
      if (failure) setFailure(null);
      return { uri, capturedAt };
    } catch (error) {
      setFailure(isDeviceFull(error) ? 'full' : 'missed');
      restart();
      return null;
    } finally {
      shooting.current = false;
    }
  };

  return {
    status: stuck ? 'broken' : status,
    failure,
    torch,
    toggleTorch: () => setTorch(!torch),
    shoot,
    isShooting: () => shooting.current,
    restart,
    starts,
    lens: { ref, torch, onStatus: setStatus, onLost: restart },
  };
};
