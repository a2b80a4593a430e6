import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { store } from '../store';
import { useAccount } from '../store/hooks';
import { colors } from '../theme';
import AwakeWhileSending from './AwakeWhileSending';
import { clearLeftoversOf } from './leftovers';
import { deepLinksFor } from './links';
import NotificationOpener, { navigationRef } from './NotificationOpener';
import { ACCOUNT_ROUTES, routesFor, SIGNED_OUT_ROUTES, WORKSPACE_ROUTES } from './routes';
import TabNavigator from './TabNavigator';

// At load, because a sign-in can end while no screen is mounted.
clearLeftoversOf(store);

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentStrong,
    background: colors.page,
    text: colors.ink,
    border: colors.border,
  },
};

const MAIN = { name: 'Main', component: TabNavigator, headerShown: false };

const routesOf = ({ status, member }) => {
  if (status !== 'signedIn') return SIGNED_OUT_ROUTES;
  if (!member) return ACCOUNT_ROUTES;
  return [MAIN, ...routesFor(member, WORKSPACE_ROUTES), ...ACCOUNT_ROUTES];
};

const RootNavigator = () => {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={deepLinksFor(account)}>
      <AwakeWhileSending />
      <NotificationOpener>
        <Stack.Navigator
          screenOptions={{
            headerTitleAlign: 'center',
            headerBackButtonDisplayMode: 'minimal',
            headerTitleStyle: { fontSize: 17 },
            // In a browser, a long title would run into the back arrow.
            headerTitleContainerStyle: { maxWidth: '72%' },
          }}
        >
          {/* Another workspace starts from its own first screen. */}
          <Stack.Group navigationKey={account.member?.id ?? account.status}>
            {routesOf(account).map(({ name, component, headerShown = true }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={{ headerShown, title: t([`common.screen.${name}`, 'common.appName']) }}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NotificationOpener>
    </NavigationContainer>
  );
};

export default RootNavigator;
