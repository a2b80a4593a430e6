import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import ZoomablePhoto from '../review/ZoomablePhoto';

/** A photo in a form: `{id}` if it is stored, with `previewUri` if it was only just taken. */
const DraftPhoto = ({ photo: { id, previewUri }, label, onRemove, style }) => {
  const { t } = useTranslation();
  const source = useMemo(() => ({ uri: previewUri }), [previewUri]);
  return (
    <View style={style}>
      {previewUri ? (
        <Image source={source} accessibilityLabel={label} style={styles.preview} />
      ) : (
        <ZoomablePhoto photoId={id} label={label} />
      )}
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
  preview: { aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colors.well },
  remove: { position: 'absolute', right: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: 4, borderRadius: radius.round, backgroundColor: colors.scrim },
});

export default DraftPhoto;
