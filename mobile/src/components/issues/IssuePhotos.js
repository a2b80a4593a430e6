import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import DraftPhoto from '../checklist/DraftPhoto';

/** Without `onRemove` the photos can only be looked at. */
const IssuePhotos = ({ photos, onRemove }) => {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {photos.map((photo, index) => (
        <DraftPhoto
          key={photo.id}
          photo={photo}
          label={t('issues.photoNumber', { number: index + 1 })}
          onRemove={onRemove && (() => onRemove(photo))}
          style={styles.photo}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ photo: { width: '31.4%' } });

export default IssuePhotos;
