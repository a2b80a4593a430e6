import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import ZoomablePhoto from './ZoomablePhoto';

/** A photo in a form. With `onRemove` it has a button for that in its corner. */
const FormPhoto = ({ photoId, label, onRemove, style }) => {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <ZoomablePhoto photoId={photoId} label={label} />
      {onRemove && (
        <Tappable
          aria-label={t('checklist.removePhoto', { name: label })}
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.badge}>
            <Icon name="close" size={18} color={colors.onDark} />
          </View>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  remove: { position: 'absolute', right: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: 4, borderRadius: radius.round, backgroundColor: colors.scrim },
});

export default FormPhoto;
