import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWaitingRoom } from '../../photos/waitingRoom.js';
import { times } from '../../../tests/support/index.js';

const FILE = Buffer.alloc(100_000);
const ROOM_FOR_FOUR = 4.5 * FILE.length;
const CUT_SHORT = { code: 'upload_incomplete' };

const requestOf = (id) => ({ user: { id } });

test('a full room drops the oldest files of the account that holds the most', async () => {
  const room = createWaitingRoom(ROOM_FOR_FOUR);
  const [early, late] = [requestOf('Carla'), requestOf('Ines')];
  const flood = times(10, () => requestOf('a stranger'));
  for (const request of [early, ...flood, late]) await room.hold(request, [FILE]);

  for (const kept of [early, late, ...flood.slice(8)]) assert.equal(room.chunksOf(kept)[0], FILE);
  for (const dropped of flood.slice(0, 8)) assert.throws(() => room.chunksOf(dropped), CUT_SHORT);
});

test('a file that is released, even twice, frees its own space and no more', async () => {
  const room = createWaitingRoom(ROOM_FOR_FOUR);
  for (const request of times(3, requestOf)) {
    await room.hold(request, Array(4).fill(FILE));
    room.release(request);
    room.release(request);
  }
  await assert.rejects(room.hold(requestOf('Carla'), Array(6).fill(FILE)), CUT_SHORT);
});

test('a file that comes byte by byte counts for the memory that it takes', async () => {
  const trickle = Array(10_000).fill(Buffer.alloc(1));
  await assert.rejects(createWaitingRoom(ROOM_FOR_FOUR).hold(requestOf(1), trickle), CUT_SHORT);
});
