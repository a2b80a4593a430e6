import { StyleSheet, View } from 'react-native';
import { bannerTones, layout, radius, space } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted line inside a card, for what the reader should not scroll past. */
const Remark = ({ tone = 'warning', icon, text }) => {
  const { fill, text: color } = bannerTones[tone];
  return (
    <View style={[styles.remark, { backgroundColor: fill }]}>
      <Icon name={icon} size={17} color={color} />
      <AppText selectable variant="label" style={[layout.fill, { color }]}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: space.sm, padding: space.sm, borderRadius: radius.control },
});

export default Remark;
