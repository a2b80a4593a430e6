import { Share } from 'react-native';

const textShareService = {
  share: (message) => Share.share({ message }),
};

export default textShareService;
