import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';

/** The reference beside the result, each under its caption. */
const SideBySide = ({ reference, result }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      {Object.entries({ reference, result }).map(([side, content]) => (
        <View key={side} style={[layout.fill, styles.side]}>
          <AppText variant="meta">{t(`common.${side}`)}</AppText>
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
