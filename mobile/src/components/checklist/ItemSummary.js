import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';

/** A checklist item with its thumbnail. It opens Item Edit. */
const ItemSummary = ({ item: { id, roomId, title, referencePhotoId, photoRequired } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('ItemEdit', { roomId, itemId: id })}
      style={styles.summary}
    >
      <Photo photoId={referencePhotoId} label={t('checklist.reference')} style={styles.thumb} />
      <View style={layout.fill}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="meta">
          {photoRequired ? t('checklist.photoRequired') : t('checklist.photoOptional')}
        </AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  thumb: { width: 56, aspectRatio: 1 },
  title: { fontSize: 15, fontWeight: '600' },
});

export default ItemSummary;
