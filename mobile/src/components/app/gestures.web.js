// The gesture and animation libraries are a quarter of the app's script, so a browser starts
// without them. The service worker keeps them for offline use.
import { lazy, Suspense } from 'react';
import Spinner from '../common/Spinner';

// Gestures need no root in a browser.
export { View as GestureRoot } from 'react-native';

const whenNeeded = (name, fallback) => {
  const Part = lazy(async () => ({ default: (await import('./gestureParts'))[name] }));
  const Deferred = (props) => (
    <Suspense fallback={fallback}>
      <Part {...props} />
    </Suspense>
  );
  return Deferred;
};

export const ChecklistBuilderScreen = whenNeeded('ChecklistBuilderScreen', <Spinner />);
export const PhotoViewer = whenNeeded('PhotoViewer', null);
