import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionButton from '../common/ActionButton';
import ExportStatus from '../common/ExportStatus';
import { useExport } from '../common/useExport';

/** Shares a copy of a photo with its times printed below, since chat apps strip a file's own. */
const CaptionedShare = ({ turnoverId, photoId, nameOfOriginal }) => {
  const { t, i18n } = useTranslation();
  const [shareExport, status] = useExport();
  const share = () =>
    shareExport({
      path: `/turnovers/${turnoverId}/captioned.jpg`,
      query: { photo: photoId, lang: i18n.language },
      format: 'jpg',
      fileName: nameOfOriginal().replace(/\.jpg$/, '_captioned.jpg'),
    });
  // The photo is on screen, so it is the route that the server lacks.
  const problem = status.problem === 'not_found' ? 'server_outdated' : status.problem;
  return (
    <>
      <ActionButton
        small
        variant="text"
        icon="reader-outline"
        title={t('evidence.shareCaptioned')}
        onPress={share}
        style={styles.button}
      />
      <ExportStatus {...status} problem={problem} />
    </>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingHorizontal: 0 } });

export default CaptionedShare;
