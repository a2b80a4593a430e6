export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameMax: 80,
  addressMax: 200,
  addressNoteMax: 500,
  instructionMax: 500,
  noteMax: 2000,
  naReasonMin: 3,
  naReasonMax: 200,
  emailMax: 254,
  passwordMin: 8,
  passwordMax: 200,
  issuePhotos: 5,
  checklistItems: 500,
  photoLongEdge: 1600,
  photoQuality: 0.7,
  photoBytes: 5 * MEGABYTE,
  photoPixels: 4096,
  pushOps: 500,
  pushBytes: 2 * MEGABYTE,
  jsonValues: 25_000,
  pullWaitSeconds: 50,
  lowStorageBytes: 200 * MEGABYTE,
  inviteDays: 14,
  invitesShown: 20,
  tokenIdleDays: 90,
  graceDays: 30,
  attemptsPerSecret: 10,
  attemptsPerAddress: 100,
  signUpsPerAddress: 1000,
  attemptWindowMinutes: 15,
};

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt'];
