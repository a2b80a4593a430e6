import { StyleSheet, Text, View } from 'react-native';
import { bannerTones, layout, radius, space } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';
import { useBusyAction } from './useBusyAction';

const Banner = ({ tone = 'info', icon, title, message, actionLabel, onAction, style }) => {
  const { fill, border, text, icon: toneIcon } = bannerTones[tone];
  const [act] = useBusyAction(onAction);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Icon name={icon ?? toneIcon} size={22} color={text} />
      <View style={[layout.fill, styles.text]}>
        <Text style={[styles.title, { color: text }]}>{title}</Text>
        {Boolean(message) && <AppText style={styles.message}>{message}</AppText>}
        {actionLabel && (
          <Tappable onPress={act} style={styles.action}>
            <Text style={[styles.title, styles.underlined, { color: text }]}>{actionLabel}</Text>
          </Tappable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.gap,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.photo,
  },
  text: { justifyContent: 'center', gap: 2 },
  title: { fontSize: 15, fontWeight: '800' },
  message: { fontSize: 14 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -space.gap },
  underlined: { textDecorationLine: 'underline' },
});

export default Banner;
