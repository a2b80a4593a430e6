import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import FormPhoto from '../photos/FormPhoto';

/** Without `onRemove` the photos can only be looked at. */
const IssuePhotos = ({ photoIds, onRemove }) => {
  const { t } = useTranslation();
  if (photoIds.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {photoIds.map((photoId, index) => (
        <FormPhoto
          key={photoId}
          photoId={photoId}
          label={t('issues.photoNumber', { number: index + 1 })}
          onRemove={onRemove && (() => onRemove(photoId))}
          style={styles.photo}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ photo: { width: '31.4%' } });

export default IssuePhotos;
