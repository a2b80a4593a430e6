import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import imageService from '../../services/imageService';
import { layout } from '../../theme';
import { codeToShow, describeErrorCode } from '../../utils/errorText';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import CameraFrame from './CameraFrame';
import Shutter from './Shutter';
import { useCamera } from './useCamera';
import Viewfinder from './Viewfinder';

const SingleShotCamera = ({ onShot, onClose }) => {
  const { t } = useTranslation();
  const camera = useCamera();
  return (
    <Modal statusBarTranslucent aria-label={t('run.source.camera')} onRequestClose={onClose}>
      <CameraFrame
        camera={camera}
        onClose={onClose}
        controls={<Shutter camera={camera} onShot={onShot} />}
      >
        <Viewfinder camera={camera} deniedHint={t('run.camera.deniedHint')} />
      </CameraFrame>
    </Modal>
  );
};

// The system's picker needs no permission. In a browser it throws on a file that is no image.
const pickFromGallery = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch((cause) => {
    throw Object.assign(new Error('The picker failed.', { cause }), { code: 'photo_unreadable' });
  });
  return assets && { uri: assets[0].uri, capturedAt: new Date().toISOString() };
};

/**
 * Gets one reference or issue photo, and calls `onPhoto({prepared, capturedAt, previewUri})`.
 * `onPreparing(busy)` lets the form hold Save while the photo is being compressed.
 */
const PhotoSourceButtons = ({ onPhoto, onPreparing, gallery = true }) => {
  const { t } = useTranslation();
  const [problem, setProblem] = useState(null);
  const [answerCamera, setAnswerCamera] = useState(null);

  const openCamera = () =>
    new Promise((resolve) => setAnswerCamera(() => resolve)).finally(() => setAnswerCamera(null));

  const takeFrom = (source) => async () => {
    setProblem(null);
    try {
      const picture = await source();
      if (!picture) return;
      onPreparing(true);
      const { capturedAt } = picture;
      const previewUri = await picture.uri;
      const prepared = await imageService.prepare(previewUri, capturedAt);
      await onPhoto({ prepared, capturedAt, previewUri });
    } catch (error) {
      setProblem(codeToShow(error));
    } finally {
      onPreparing(false);
    }
  };

  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <ActionButton
          small
          variant="outline"
          icon="camera-outline"
          title={t('run.source.camera')}
          onPress={takeFrom(openCamera)}
          style={styles.button}
        />
        {gallery && (
          <ActionButton
            small
            variant="outline"
            icon="images-outline"
            title={t('run.source.gallery')}
            onPress={takeFrom(pickFromGallery)}
            style={styles.button}
          />
        )}
      </View>
      {problem && <Banner tone="error" title={describeErrorCode(problem)} />}
      {answerCamera && (
        <SingleShotCamera onShot={answerCamera} onClose={() => answerCamera(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default PhotoSourceButtons;
