import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import shutterService from '../../services/shutterService';
import { makeRoomForShot } from '../../store/actions';
import { useHeldSubject } from '../common/FormSubject';

/** Asks once, and looks again when the user comes back from the settings. */
const usePermission = () => {
  const [permission, , refresh] = useCameraPermissions({ request: true });
  const answered = Boolean(permission);
  useEffect(() => {
    if (!answered) return undefined;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => listener.remove();
  }, [answered, refresh]);
  return permission?.granted;
};

/** A closed camera drops the shot it is taking. So leaving waits for that, as does losing the subject. */
const useStayWhile = (shooting) => {
  const navigation = useNavigation();
  const leaving = useRef(null);
  useHeldSubject(shooting);
  usePreventRemove(shooting, ({ data }) => (leaving.current = data.action));
  useEffect(() => {
    if (shooting || !leaving.current) return;
    navigation.dispatch(leaving.current);
    leaving.current = null;
  }, [shooting, navigation]);
};

// In a view of any other shape, iOS cuts the photo to the view and Android hides its edges.
const sensorShapeIn = ({ width, height }, sideways) => {
  const ratio = sideways ? 4 / 3 : 3 / 4;
  const fitted = Math.min(width, height * ratio);
  return { width: fitted, height: fitted / ratio };
};

/**
 * The live picture. It tells `onStatus` of denied, starting, ready and broken, and its `ref` has
 * `shoot`. A browser's also calls `onLost` when it needs mounting afresh.
 */
const Lens = ({ ref, torch, onStatus }) => {
  const granted = usePermission();
  const screen = useWindowDimensions();
  const camera = useRef(null);
  const [room, setRoom] = useState(screen);
  const [pictureSize, setPictureSize] = useState(shutterService.knownPictureSize);
  const [shooting, setShooting] = useState(false);
  useStayWhile(shooting);

  useEffect(() => {
    if (granted !== undefined) onStatus(granted ? 'starting' : 'denied');
    // Ahead of the first tap, since emptying a full cache takes a moment.
    if (granted) makeRoomForShot();
  }, [granted, onStatus]);

  const onCameraReady = async () => {
    const best = await shutterService.choosePictureSize(camera.current);
    // With another size the camera starts again.
    if (best === pictureSize) onStatus('ready');
    else setPictureSize(best);
  };

  const shoot = async () => {
    setShooting(true);
    await makeRoomForShot();
    return shutterService.shoot(camera.current).finally(() => setShooting(false));
  };
  useImperativeHandle(ref, () => ({ shoot }), []);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {granted && (
        <CameraView
          ref={camera}
          facing="back"
          ratio="4:3"
          pictureSize={pictureSize}
          responsiveOrientationWhenOrientationLocked
          enableTorch={torch}
          onCameraReady={onCameraReady}
          onMountError={() => onStatus('broken')}
          style={sensorShapeIn(room, screen.width > screen.height)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  room: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});

export default Lens;
