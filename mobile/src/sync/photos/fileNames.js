/** Names are relative, because the documents folder moves when iOS updates the app. */
export const photoFileName = (photoId, size = 'full') =>
  size === 'thumb' ? `${photoId}.thumb.jpg` : `${photoId}.jpg`;
