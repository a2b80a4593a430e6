// All that the app uses of the gesture and animation libraries. Get it from `useGestures`.
export { default as DraggableFlatList } from 'react-native-draggable-flatlist';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
