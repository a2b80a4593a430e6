import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { useWhen } from '../../utils/useWhen';
import FormSubject from '../common/FormSubject';

const Blank = ({ loading, onGone }) => {
  // A report that is being written on top must not be closed with the camera.
  useWhen(useIsFocused() && !loading, onGone);
  return <View style={styles.blank} />;
};

/** The `FormSubject` of a camera screen, which calls `onGone` when there is nothing to photograph. */
const CameraSubject = ({ subject, loading, onGone, children }) => (
  <FormSubject subject={subject} otherwise={<Blank {...{ loading, onGone }} />}>
    {children}
  </FormSubject>
);

const styles = StyleSheet.create({ blank: { flex: 1, backgroundColor: colors.dark } });

export default CameraSubject;
