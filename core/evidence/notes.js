import { DAY_MS, MINUTE_MS } from '../limits.js';

// Honest clocks differ by seconds, and a quick upload would otherwise seem to precede its capture.
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const elapsed = (from, to) => (from && to ? Date.parse(to) - Date.parse(from) : 0);

export const isCapturedOffline = ({ capturedAt, uploadedAt }) =>
  elapsed(capturedAt, uploadedAt) > DAY_MS;

/** Device clock minus server clock, where that is worth a note; otherwise 0. */
export const notableClockError = ({ clockErrorAtCaptureMs, clockErrorAtSendMs }) =>
  [clockErrorAtCaptureMs, clockErrorAtSendMs].find((ms) => Math.abs(ms) > CLOCK_TOLERANCE_MS) ?? 0;

/** The codes of what a reader should know about a photo row. No note ever alters a time. */
export const photoNotes = (photo, turnover) => {
  const { capturedAt, recordedAt, uploadedAt, turnoverId } = photo;
  const clockError = notableClockError(photo);
  const applies = {
    captured_offline: isCapturedOffline(photo),
    clock_ahead: clockError > 0,
    clock_behind: clockError < 0,
    // A reference photo has no turnover, and is meant to be older.
    before_turnover: turnoverId && elapsed(capturedAt, turnover.createdAt) > CLOCK_TOLERANCE_MS,
    after_upload: elapsed(recordedAt ?? uploadedAt, capturedAt) > CLOCK_TOLERANCE_MS,
    reused: photo.reused,
    resent: photo.resentAfterRestore,
  };
  return Object.keys(applies).filter((code) => applies[code]);
};
