/** Names are relative, because the documents folder moves when iOS updates the app. */
export const photoFileName = (photoId, size = 'full') =>
  size === 'thumb' ? `${photoId}.thumb.jpg` : `${photoId}.jpg`;

/** A raw shot's name says all about it, so the file alone is enough to recover the photo. */
export const shotFileName = ({ photoId, workspaceId, turnoverItemId, round, capturedAt }) =>
  `shot_${[photoId, workspaceId, turnoverItemId, round, Date.parse(capturedAt)].join('_')}.jpg`;

export const isShotName = (name) => /^shot_.*\.jpg$/.test(name);

export const parseShotName = (name) => {
  const [, photoId, workspaceId, turnoverItemId, round, time] = name.split(/[_.]/);
  const capturedAt = new Date(Number(time)).toISOString();
  return { photoId, workspaceId, turnoverItemId, round: Number(round), capturedAt };
};
