/**
 * Last write wins, per field. A row's `fieldClocks` maps a field to `[time, writer]`, where the
 * writer is a member's device. A device always beats its own earlier writes, whatever its clock did.
 */

/** The clocks after a write to `key`, or null if a later write has already won. */
export const claimClock = (fieldClocks = {}, key, { time, writer, now = Infinity }) => {
  // A time in the future was written while the server's clock was wrong.
  const [heldTime, heldBy] = fieldClocks[key]?.[0] <= now ? fieldClocks[key] : [time, writer];
  if (heldBy !== writer && heldTime > time) return null;
  return { ...fieldClocks, [key]: [Math.max(heldTime, time), writer] };
};

export const mergeFields = (row, changes, stamp) => {
  const merged = { ...row };
  for (const [field, value] of Object.entries(changes)) {
    const fieldClocks = value !== undefined && claimClock(merged.fieldClocks, field, stamp);
    if (fieldClocks) Object.assign(merged, { [field]: value, fieldClocks });
  }
  return merged;
};

/** When an op happened by the server's clock. `clockErrorMs` is device minus server. */
export const correctedTime = (at, clockErrorMs, now) =>
  Math.max(0, Math.min(Date.parse(at) - clockErrorMs, Date.parse(now)));
