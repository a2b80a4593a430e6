import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import imageService from '../../services/imageService';
import shutterService from '../../services/shutterService';
import { takePhoto } from '../../store/actions';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppModal from '../common/AppModal';
import Banner from '../common/Banner';
import { codeToShow, describeErrorCode } from '../common/errorText';
import CameraFrame from './CameraFrame';
import Shutter from './Shutter';
import { useCamera } from './useCamera';
import Viewfinder from './Viewfinder';

const SingleShotCamera = ({ onShot, onClose }) => {
  const { t } = useTranslation();
  const camera = useCamera();
  // Closing would drop the shot on its way, which closes the camera anyway.
  const close = () => camera.isShooting() || onClose();
  return (
    <AppModal label={t('run.source.camera')} onClose={close}>
      <CameraFrame
        camera={camera}
        onClose={close}
        controls={<Shutter camera={camera} onShot={onShot} />}
      >
        <Viewfinder camera={camera} deniedHint={t('run.camera.deniedHint')} />
      </CameraFrame>
    </AppModal>
  );
};

// The system's picker needs no permission. In a browser it throws on a file that is no image.
const pickFromGallery = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch((cause) => {
    throw Object.assign(new Error('The picker failed.', { cause }), { code: 'photo_unreadable' });
  });
  if (!assets) return null;
  const capturedAt = new Date().toISOString();
  const [{ uri }] = assets;
  // A trial run, so that a file in the wrong format is refused now and not after Save.
  return {
    capturedAt,
    source: 'gallery',
    uri: imageService.check(uri).then(() => uri),
  };
};

/**
 * Gets one reference or issue photo, stores it as unsaved in the form at `place`, and calls
 * `onPhoto(photoId)`. `onBusy(busy)` lets the form hold Save for that moment. `about` names the
 * place, in case it has left the device.
 */
const PhotoSourceButtons = ({ purpose, place, about, onPhoto, onBusy, gallery = true }) => {
  const { t } = useTranslation();
  const [problem, setProblem] = useState(null);
  const [cameraOpen, setCameraOpen] = useState(false);

  const takeFrom = async (source) => {
    setProblem(null);
    try {
      const picture = await source();
      if (!picture) return;
      onBusy(true);
      const uri = await picture.uri;
      const photoId = await takePhoto({ ...picture, uri, purpose, place, about, inForm: true });
      shutterService.release(uri);
      await onPhoto(photoId);
    } catch (error) {
      setProblem(codeToShow(error));
    } finally {
      onBusy(false);
    }
  };

  const onShot = (shot) => {
    setCameraOpen(false);
    takeFrom(() => shot);
  };

  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <ActionButton
          small
          variant="outline"
          icon="camera-outline"
          title={t('run.source.camera')}
          onPress={() => setCameraOpen(true)}
          style={styles.button}
        />
        {gallery && (
          <ActionButton
            small
            variant="outline"
            icon="images-outline"
            title={t('run.source.gallery')}
            onPress={() => takeFrom(pickFromGallery)}
            style={styles.button}
          />
        )}
      </View>
      {problem && <Banner tone="error" title={describeErrorCode(problem)} />}
      {cameraOpen && <SingleShotCamera onShot={onShot} onClose={() => setCameraOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default PhotoSourceButtons;
