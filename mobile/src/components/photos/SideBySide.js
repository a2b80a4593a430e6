import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';

/** The reference beside the result, each under its caption, unless `captions` gives two others. */
const SideBySide = ({ reference, result, captions }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      {Object.entries({ reference, result }).map(([side, content], index) => (
        <View key={side} style={[layout.fill, styles.side]}>
          <AppText variant="meta">{captions?.[index] ?? t(`common.${side}`)}</AppText>
          {content}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  side: { gap: space.xs },
});

export default SideBySide;
