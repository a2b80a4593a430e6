import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { bannerTones, colors, layout, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

// The stock toast cuts its text to one line.
const ToastCard = ({ type, text1, text2, isVisible, onPress, hide }) => {
  if (!isVisible) return null;
  const { fill, border, text, icon } = bannerTones[type];
  const press = () => {
    hide();
    onPress();
  };
  return (
    <View role="alert" style={styles.frame}>
      <Tappable
        onPress={press}
        style={[layout.row, styles.card, { backgroundColor: fill, borderColor: border }]}
      >
        <Icon name={icon} size={22} color={text} />
        <View style={layout.fill}>
          <Text style={[styles.title, { color: text }]}>{text1}</Text>
          {Boolean(text2) && <AppText>{text2}</AppText>}
        </View>
      </Tappable>
    </View>
  );
};

const config = Object.fromEntries(Object.keys(bannerTones).map((tone) => [tone, ToastCard]));

const ToastHost = () => <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 520, paddingHorizontal: space.md },
  card: {
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.photo,
    boxShadow: `0 4px 16px -6px ${colors.scrim}`,
  },
  title: { fontSize: 15, fontWeight: '700' },
});

export default ToastHost;
