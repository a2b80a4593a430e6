import { colors } from '../../theme';
import Icon from './Icon';

/** A tab's options: its icon is filled while the tab is focused. */
export const tabLook = (icon) => ({
  tabBarInactiveTintColor: colors.muted,
  tabBarIcon: ({ focused, ...props }) => (
    <Icon name={focused ? icon : `${icon}-outline`} {...props} />
  ),
});
