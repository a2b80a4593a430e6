import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../store/hooks';
import { colors, layout, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const Picture = ({ photoId, size, label, fit }) => {
  const { t } = useTranslation();
  const { source, status } = usePhotoSource(photoId, size);
  if (status === 'loading') return null;
  if (status === 'unavailable') {
    return (
      <Icon
        name="cloud-offline-outline"
        size={24}
        aria-hidden={false}
        role="img"
        aria-label={t('common.photoUnavailable')}
      />
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      recyclingKey={photoId}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
};

/** A stored photo in a 4:3 frame. Without `photoId` the frame shows `emptyIcon` and `emptyText`. */
const Photo = ({
  photoId,
  label,
  size = 'thumb',
  fit = 'cover',
  emptyIcon = 'image-outline',
  emptyText,
  style,
}) => (
  <View style={[styles.frame, style]}>
    {photoId ? (
      <Picture {...{ photoId, size, label, fit }} />
    ) : (
      <>
        <Icon name={emptyIcon} size={24} />
        {emptyText && <AppText style={[styles.emptyText, layout.centred]}>{emptyText}</AppText>}
      </>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  emptyText: { paddingHorizontal: space.sm, fontSize: 13 },
});

export default Photo;
