import { applyLanguage } from '../locales';
import apiService from '../services/apiService';
import backgroundSyncService from '../services/backgroundSyncService';
import crashReportService from '../services/crashReportService';
import cryptoService from '../services/cryptoService';
import databaseService from '../services/databaseService';
import imageService from '../services/imageService';
import localAlertService from '../services/localAlertService';
import networkService from '../services/networkService';
import photoFileService from '../services/photoFileService';
import preferenceService from '../services/preferenceService';
import tokenService from '../services/tokenService';
import webAppService from '../services/webAppService';
import { createEngine } from '../sync/engine';

export const engine = createEngine({
  clock: {
    now: () => Date.now(),
    setTimeout: (callback, ms) => setTimeout(callback, ms),
    clearTimeout: (timer) => clearTimeout(timer),
  },
  newId: cryptoService.newId,
  sha256: cryptoService.sha256,
  prepareImage: (uri, capturedAt) => imageService.prepare(uri, capturedAt),
  defaultServerUrl: apiService.defaultServerUrl(),
  transport: apiService,
  database: databaseService,
  photoFiles: photoFileService,
  tokens: tokenService,
  settings: preferenceService,
  network: networkService,
  localAlerts: localAlertService,
  crashReports: crashReportService,
});

export const { store } = engine;

// Not in a screen, because a background sync words its notifications too.
let appliedPreferences;
store.subscribe(() => {
  const { preferences } = store.getState();
  if (preferences !== appliedPreferences) applyLanguage(preferences.language);
  appliedPreferences = preferences;
});

// At load, because the system may start the task with no screen.
backgroundSyncService.define(engine.syncInBackground);

export const startEngine = async () => {
  await engine.start();
  backgroundSyncService.schedule().catch(crashReportService.reportError);
};

/** Starts again with nothing that the failed start left open. */
export const restartApp = () =>
  webAppService.startAfresh(async () => {
    await engine.stop().catch(crashReportService.reportError);
    await startEngine();
  });
