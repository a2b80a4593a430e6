import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import EmptyState from '../common/EmptyState';

/** Stands in for the whole app while it cannot show its screens. */
const FullPageNotice = (props) => (
  <View style={styles.page}>
    <EmptyState {...props} />
  </View>
);

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});

export default FullPageNotice;
