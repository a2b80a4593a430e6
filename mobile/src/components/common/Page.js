import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../theme';
import SyncStrip from './SyncStrip';

/**
 * A screen's frame, clear of the keyboard and the safe areas. `footer` stays under the thumb.
 * With `scroll={false}` the child is its own list, styled with `layout.column`.
 */
const Page = ({ children, footer, scroll = true, showSync = true }) => {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: headerHeight ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const homeBar = { paddingBottom: aboveTabBar ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.page, safeArea]}
    >
      {showSync && <SyncStrip />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.column}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      <View style={[footer && styles.footer, homeBar]}>
        {footer && <View style={[layout.column, styles.footerContent]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { paddingVertical: space.md, gap: space.sm },
});

export default Page;
