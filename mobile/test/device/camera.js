// expo-camera with a lens that sees a different colour each time.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import sharp from 'sharp';
import { disk } from './disk';

/** Tests set `allowed`, and `hold`: a promise that the next shots wait for. */
export const lens = { allowed: true, hold: null, shots: 0 };

const takePictureAsync = async () => {
  await lens.hold;
  lens.shots += 1;
  const path = join(disk.cache, `${randomUUID()}.jpg`);
  const background = { r: (lens.shots * 60) % 256, g: 120, b: 160 };
  const size = { width: 1500, height: 2000 };
  await sharp({ create: { ...size, channels: 3, background } }).toFile(path);
  return { uri: disk.uriOf(path), ...size };
};

export const CameraView = ({ ref, onCameraReady, enableTorch }) => {
  useImperativeHandle(ref, () => ({ takePictureAsync }), []);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
  useEffect(() => void onCameraReady(), []);
  return <View testID="camera" enableTorch={enableTorch} />;
};

const permission = async () => ({
  granted: lens.allowed,
  status: lens.allowed ? 'granted' : 'denied',
});

export const useCameraPermissions = createPermissionHook({
  getMethod: permission,
  requestMethod: permission,
});
