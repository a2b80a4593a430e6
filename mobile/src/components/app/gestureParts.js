// All that needs the gesture and animation libraries. Import it through `./gestures`.
export { default as ChecklistBuilderScreen } from '../../screens/checklist/ChecklistBuilderScreen';
export { default as PhotoViewer } from '../review/PhotoViewer';
