import { ensure } from '#core';

const ROOM_BYTES = 64 * 1024 * 1024;
// What a buffer costs beyond its content, so that a file sent byte by byte counts in full.
const CHUNK_OVERHEAD_BYTES = 512;

/**
 * Memory for files that come before the id that says whose they are. When it is full, the account
 * that holds the most loses its oldest file, so nobody can keep others out.
 */
export const createWaitingRoom = (roomBytes = ROOM_BYTES) => {
  const files = new Map();
  let heldBytes = 0;

  const release = (request) => {
    heldBytes -= files.get(request)?.bytes ?? 0;
    files.delete(request);
  };

  const dropOne = () => {
    const shares = new Map();
    const shareOf = ({ user }) => shares.get(user.id) ?? 0;
    for (const [request, { bytes }] of files) shares.set(request.user.id, shareOf(request) + bytes);
    release(
      [...files.keys()].reduce((most, next) => (shareOf(next) > shareOf(most) ? next : most)),
    );
  };

  const fileOf = (request) => {
    ensure(files.has(request), 'upload_incomplete');
    return files.get(request);
  };

  const add = (file, chunk) => {
    const bytes = chunk.length + CHUNK_OVERHEAD_BYTES;
    file.chunks.push(chunk);
    file.bytes += bytes;
    heldBytes += bytes;
    while (heldBytes > roomBytes) dropOne();
  };

  return {
    async hold(request, stream) {
      files.set(request, { chunks: [], bytes: 0 });
      for await (const chunk of stream) add(fileOf(request), chunk);
    },
    chunksOf: (request) => fileOf(request).chunks,
    release,
  };
};
