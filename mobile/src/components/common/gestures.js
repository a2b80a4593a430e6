import * as parts from './gestureParts';

export const GestureRoot = parts.GestureHandlerRootView;
export const useGestures = () => parts;
