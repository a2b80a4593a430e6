import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { tabLook } from '../components/common/tabLook';
import { useUnreadByMember } from '../components/team/useUnreadByMember';
import { useAccount } from '../store/hooks';
import { colors } from '../theme';
import { routesFor, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const BADGE_LIMIT = 99;

const TabNavigator = () => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const count = Object.values(useUnreadByMember()).reduce((sum, unread) => sum + unread, 0);
  const badges = { Inbox: count > BADGE_LIMIT ? `${BADGE_LIMIT}+` : count || undefined };
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'center',
        // In a browser, a badge would be cut to its icon's width.
        tabBarBadgeStyle: { backgroundColor: colors.danger, maxWidth: 48 },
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
