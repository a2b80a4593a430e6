// Stands in for what compression will tell. A `held` op is never sent.
const NOT_YET_MEASURED = { sha256: '0'.repeat(64), width: 1, height: 1 };

/** The `photo.add` of a shot that is not compressed yet. */
export const heldPhotoOp = (photo) => ({
  op: 'photo.add',
  payload: { ...photo, ...NOT_YET_MEASURED },
  state: 'held',
});

export const addUpload = (sql, photoId, fileName, state = 'local') =>
  sql.run(
    'INSERT INTO uploads (photoId, fileName, state) VALUES (?, ?, ?)',
    photoId,
    fileName,
    state,
  );
