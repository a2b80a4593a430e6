import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const networkService = {
  onConnection(listener) {
    // By default netinfo pings Google. The pull already tells whether our own server answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },

  onForeground(listener) {
    listener(AppState.currentState !== 'background');
    AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
  },
};

export default networkService;
