/** Names are relative, because the documents folder moves when iOS updates the app. */
export const photoFileName = (photoId, size = 'full') =>
  size === 'thumb' ? `${photoId}.thumb.jpg` : `${photoId}.jpg`;

/** A raw shot's name says all about it, so the file alone is enough to recover the photo. */
export const shotFileName = ({ photoId, workspaceId, turnoverItemId, round, capturedAt }) =>
  `shot_${[photoId, workspaceId, turnoverItemId, round, Date.parse(capturedAt)].join('_')}.jpg`;

export const parseShotName = (name) => {
  const [, photoId, workspaceId, turnoverItemId, round, time] = name.split(/[_.]/);
  const capturedAt = new Date(Number(time)).toISOString();
  return { photoId, workspaceId, turnoverItemId, round: Number(round), capturedAt };
};

/** A draft is a form's raw shot. Its `place` holds the ids that open that form again. */
export const draftFileName = ({ photoId, workspaceId, capturedAt, place }) => {
  const parts = [photoId, workspaceId, Date.parse(capturedAt), ...Object.entries(place).flat()];
  return `draft_${parts.join('_')}.jpg`;
};

export const isDraftName = (name) => name.startsWith('draft_');

export const parseDraftName = (name) => {
  const [, photoId, workspaceId, time] = name.split('_');
  const place = [...name.matchAll(/_([a-zA-Z]+Id)_([^_.]+)/g)].map(([, key, id]) => [key, id]);
  const capturedAt = new Date(Number(time)).toISOString();
  return { photoId, workspaceId, capturedAt, place: Object.fromEntries(place) };
};

/** Whether the file is still as the camera wrote it. */
export const isRawName = (name) => /^(shot|draft)_.*\.jpg$/.test(name);

export const photoIdOfRaw = (name) => name.split('_')[1];
