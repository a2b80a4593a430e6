// The gesture and animation libraries are a third of the app's script, so a browser starts
// without them. The service worker keeps them for offline use.
import { useEffect, useState } from 'react';
import { showError } from '../../utils/errorText';
import Spinner from '../common/Spinner';

// Gestures need no root in a browser.
export { View as GestureRoot } from 'react-native';

let loaded = null;

// Not `lazy`, because React holds a Suspense fallback for 300 ms.
const useParts = (onFailure) => {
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

export const ChecklistBuilderScreen = (props) => {
  const parts = useParts(props.navigation.goBack);
  return parts ? <parts.ChecklistBuilderScreen {...props} /> : <Spinner />;
};

export const PhotoViewer = (props) => {
  const parts = useParts(props.onClose);
  return parts && <parts.PhotoViewer {...props} />;
};
