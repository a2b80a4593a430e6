// Two names of one zone. Hermes takes only the names that the phone's system lists.
const RENAMED = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
];

const isTakenByIntl = (timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

/** The name by which this device knows `zone`. Undefined if the zone is newer than the device. */
export const findZone = (zone) =>
  [zone, ...(RENAMED.find((pair) => pair.includes(zone)) ?? [])].find(isTakenByIntl);

const answers = new Map();

/** `findZone`, remembered for good: so only for stored zones, never for input. */
export const knownZone = (zone) => {
  if (!answers.has(zone)) answers.set(zone, findZone(zone));
  return answers.get(zone);
};
