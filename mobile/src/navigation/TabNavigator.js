import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import Icon from '../components/common/Icon';
import { countUnread } from '../queries/inbox';
import { useAccount, useLocalQuery } from '../store/hooks';
import { colors } from '../theme';
import { routesFor, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

const tabIcon =
  (icon) =>
  ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  );

const TabNavigator = () => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const { data: unread } = useLocalQuery(countUnread, { memberIds: [member.id] });
  const badges = { Inbox: unread?.[member.id] };
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'center',
        tabBarInactiveTintColor: colors.muted,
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
            tabBarIcon: tabIcon(icon),
            tabBarBadge: badges[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
