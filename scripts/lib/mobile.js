import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { inRoot } from './paths.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const resolveInMobile = createRequire(inRoot('mobile/package.json')).resolve;

/** A folder that lasts until this process ends. Expo exports only inside its own project. */
export const makeExportFolder = () => {
  mkdirSync(inRoot('mobile/.expo'), { recursive: true });
  const folder = mkdtempSync(inRoot('mobile/.expo/export-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
};
