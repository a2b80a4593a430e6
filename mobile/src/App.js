import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from './components/app/CrashBoundary';
import StartupGate from './components/app/StartupGate';
import ToastHost from './components/app/ToastHost';
import { ConfirmHost } from './components/common/confirm';
import { GestureRoot } from './components/common/gestures';
import RootNavigator from './navigation/RootNavigator';
import crashReportService from './services/crashReportService';
import webAppService from './services/webAppService';
import { startEngine, store } from './store';
import { layout } from './theme';
import { watchInviteLinks } from './utils/inviteLink';

crashReportService.start();

const App = () => {
  const [obstacle, setObstacle] = useState(null);
  useEffect(watchInviteLinks, []);
  useEffect(() => {
    const start = async () => {
      const found = await webAppService.prepare();
      if (found) setObstacle(found);
      else startEngine();
    };
    start();
  }, []);

  return (
    <GestureRoot style={layout.fill}>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar barStyle="dark-content" />
          <CrashBoundary>
            <StartupGate obstacle={obstacle}>
              <RootNavigator />
            </StartupGate>
          </CrashBoundary>
          <ConfirmHost />
          <ToastHost />
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
};

export default App;
