// The gesture and animation libraries are a third of the app's script, so a browser starts
// without them. The service worker keeps them for offline use.
import { useEffect, useState } from 'react';
import { showError } from './errorText';

// Gestures need no root in a browser.
export { View as GestureRoot } from 'react-native';

let loaded = null;

// Null until they have loaded. Not `lazy`, because React holds a Suspense fallback for 300 ms.
export const useGestures = (onFailure) => {
  const [parts, setParts] = useState(loaded);
  useEffect(() => {
    import('./gestureParts').then(
      (module) => setParts((loaded = module)),
      () => {
        showError({ code: 'offline' });
        onFailure();
      },
    );
  }, [onFailure]);
  return parts;
};
