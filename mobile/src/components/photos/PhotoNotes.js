import { describeNote } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Remark from '../common/Remark';

/** A photo's times (the children), and beneath them core's `notes` about those times. */
const PhotoNotes = ({ photo, notes, children }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      {children}
      {notes.map((code) => (
        <Remark
          key={code}
          tone="info"
          icon={code === 'captured_offline' ? 'cloud-offline-outline' : 'information-circle'}
          text={describeNote(code, photo, t)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ notes: { gap: space.xs } });

export default PhotoNotes;
