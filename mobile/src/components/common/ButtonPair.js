import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ActionButton from './ActionButton';

/** A footer's two actions, each given as `ActionButton` props. They stack when the words are long. */
const ButtonPair = ({ secondary, primary }) => (
  <View style={styles.pair}>
    <ActionButton variant="outline" {...secondary} style={styles.button} />
    <ActionButton {...primary} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingHorizontal: space.sm },
});

export default ButtonPair;
