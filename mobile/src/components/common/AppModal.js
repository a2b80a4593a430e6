import { Modal } from 'react-native';

// Left unsaid, an iPhone shows a modal upright however it is held.
const ANY_WAY_UP = ['portrait', 'portrait-upside-down', 'landscape'];

/** Covers the screen while it is mounted. */
const AppModal = ({ label, onClose, ...props }) => (
  <Modal
    statusBarTranslucent
    supportedOrientations={ANY_WAY_UP}
    aria-label={label}
    onRequestClose={onClose}
    {...props}
  />
);

export default AppModal;
