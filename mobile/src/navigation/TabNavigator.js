import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { countUnread } from '../queries/inbox';
import { useAccount, useLocalQuery } from '../store/hooks';
import { colors } from '../theme';
import { routesFor, TAB_ROUTES } from './routes';
import { tabLook } from './tabLook';

const Tab = createBottomTabNavigator();

const TabNavigator = () => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const { data: unread } = useLocalQuery(countUnread, { memberIds: [member.id] });
  const badges = { Inbox: unread?.[member.id] };
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'center',
        tabBarBadgeStyle: { backgroundColor: colors.danger },
      }}
    >
      {routesFor(member, TAB_ROUTES).map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.screen.${name}`),
            ...tabLook(icon),
            tabBarBadge: badges[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
