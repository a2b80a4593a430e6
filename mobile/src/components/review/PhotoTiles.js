import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from '../common/AppText';
import RecordedPhoto from '../photos/RecordedPhoto';
import { useTrail } from '../turnovers/TrailContext';
import { captionOf, isViewable, kindOf, labelOf, reviewViewOf } from './reviewViews';

/** Photos two abreast, each over its kind and its author. */
const PhotoTiles = ({ photos, onOpen }) => {
  const trail = useTrail();
  if (photos.length === 0) return null;
  const set = photos.filter(isViewable).map((photo) => reviewViewOf(photo, trail));
  return (
    <View style={styles.tiles}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.tile}>
          <RecordedPhoto
            photo={photo}
            label={labelOf(photo, trail)}
            {...(isViewable(photo) && { set, onOpen })}
          />
          <AppText variant="meta">{`${kindOf(photo, trail)}\n${captionOf(photo, trail)}`}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  tile: { width: '49.4%' },
});

export default PhotoTiles;
