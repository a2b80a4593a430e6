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

const answers = new Map();

/** The name by which this device knows `zone`. Undefined if the zone is newer than the device. */
export const knownZone = (zone) => {
  if (!answers.has(zone)) {
    const names = RENAMED.find((pair) => pair.includes(zone)) ?? [];
    answers.set(zone, [zone, ...names].find(isTakenByIntl));
  }
  return answers.get(zone);
};
