// expo-camera as its Swift and Kotlin behave, with a lens that sees a white ceiling over a coloured
// room.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import sharp from 'sharp';
import { disk } from './disk';

// Largest first, as a cheap Android phone lists them. iOS takes only the names of its presets.
const SIZES = Platform.select({
  android: ['3264x2448', '2560x1440', '2048x1536', '1920x1080', '1440x1080', '640x480'],
  ios: ['3840x2160', '1920x1080', '1280x720', '640x480', 'Photo'],
});
const IPHONE_SENSOR = [2048, 1536];

/** The room between the camera screen's heading and its controls. */
export const VIEWFINDER = { width: 390, height: 600 };

const AT_REST = { allowed: true, hold: null, sideways: false, unlit: false };

/**
 * Tests set `allowed`, `unlit`, `sideways` (with rotation locked) and `hold`, a promise that shots
 * wait for. `processed` is the size of the last picture that the shutter had to wait for.
 */
export const lens = { ...AT_REST, shots: 0, reset: () => Object.assign(lens, AT_REST) };

const edgesOf = (size) => size.split('x').map(Number);

// CameraX prefers 4:3, and takes the closest size at or below the one asked for.
const onAndroid = ({ pictureSize = SIZES[0] }) =>
  SIZES.map(edgesOf).find(
    ([long, short]) => long * 3 === short * 4 && long <= edgesOf(pictureSize)[0],
  );

// iOS cuts the picture to the shape of the view.
const onIos = ({ pictureSize = 'Photo', style }) => {
  if (!SIZES.includes(pictureSize)) throw new Error(`'${pictureSize}' is not a PictureSize`);
  const [long, short] = pictureSize === 'Photo' ? IPHONE_SENSOR : edgesOf(pictureSize);
  const { width, height } = { ...VIEWFINDER, ...StyleSheet.flatten(style) };
  const scale = Math.min(long / height, short / width);
  return [height, width].map((edge) => Math.round(edge * scale));
};

/** The width over the height of the live picture. It fills the view, unless Android has a `ratio`. */
export const shapeOnShow = ({ ratio, style }) => {
  if (Platform.OS === 'android' && ratio === '4:3') return 3 / 4;
  const { width, height } = { ...VIEWFINDER, ...StyleSheet.flatten(style) };
  return width / height;
};

const expose = async (props) => {
  const [long, short] = Platform.select({ android: onAndroid, ios: onIos })(props);
  lens.processed = `${long}x${short}`;
  lens.shots += 1;
  const [width, height] = lens.sideways ? [long, short] : [short, long];
  const background = lens.unlit ? '#0c0a08' : { r: (lens.shots * 60) % 200, g: 120, b: 160 };
  const room = await sharp({ create: { width, height: height - 200, channels: 3, background } })
    .extend({ top: 200, background: lens.unlit ? background : 'white' })
    .jpeg()
    .toBuffer();
  if (Platform.OS === 'android') return room;

  // iOS keeps the sensor's pixels, with a tag that says how it believes the phone was held.
  const noticed = lens.sideways && props.responsiveOrientationWhenOrientationLocked;
  return sharp(room)
    .rotate(lens.sideways ? 0 : -90)
    .withMetadata({ orientation: noticed ? 1 : 6 })
    .toBuffer();
};

const save = (jpeg) => {
  if (disk.freeBytes < jpeg.length) {
    if (Platform.OS === 'ios') return { uri: null };
    throw new Error('Writing image has failed: write failed: ENOSPC (No space left on device)');
  }
  const path = join(disk.cache, `${randomUUID()}.jpg`);
  writeFileSync(path, jpeg);
  return { uri: disk.uriOf(path) };
};

export const CameraView = ({ ref, onCameraReady, ...props }) => {
  const session = useRef(null);
  useEffect(() => {
    session.current = {};
    // The event comes from another thread.
    const timer = setTimeout(onCameraReady);
    return () => {
      session.current = null;
      clearTimeout(timer);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only a new size starts it again
  }, [props.pictureSize]);

  useImperativeHandle(ref, () => ({
    getAvailablePictureSizesAsync: async () => SIZES,
    async takePictureAsync() {
      const begunIn = session.current;
      await lens.hold;
      const jpeg = await expose(props);
      if (session.current !== begunIn) throw new Error('Camera unmounted during taking photo');
      return save(jpeg);
    },
  }));
  return <View testID="camera" {...props} />;
};

const permission = async () => ({
  granted: lens.allowed,
  status: lens.allowed ? 'granted' : 'denied',
});

export const useCameraPermissions = createPermissionHook({
  getMethod: permission,
  requestMethod: permission,
});
