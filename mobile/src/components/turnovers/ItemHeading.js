import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Pill from '../common/Pill';

const TONES = { pending: 'grey', done: 'blue', na: 'yellow', ok: 'green', flagged: 'red' };

/** Children are further pills. */
const ItemHeading = ({ title, instruction, status, children }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={layout.wrap}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {children}
        <Pill tone={TONES[status]} label={t(`trail.status.${status}`)} />
      </View>
      {Boolean(instruction) && <AppText variant="meta">{instruction}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 2 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});

export default ItemHeading;
