import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';
import ZoomablePhoto from '../photos/ZoomablePhoto';

const NAMES = { found: 'run.found.label', extra: 'run.extraPhoto' };

/** An item's as-found and extra photos. */
const FurtherPhotos = ({ title, photos }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, styles.strip]}>
      {photos.map(({ id, purpose }) => (
        <View key={id} style={styles.photo}>
          <ZoomablePhoto photoId={id} label={`${t(NAMES[purpose])}: ${title}`} />
          <AppText variant="meta">{t(NAMES[purpose])}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start' },
  photo: { width: '31%', gap: space.xs },
});

export default FurtherPhotos;
