import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNotifications } from '../../mobile/src/queries/inbox.js';
import { deviceHolding } from './deviceHolding.js';

test('work is not called withdrawn while it may still be on its way to the device', async () => {
  const notifications = ['turnover_submitted', 'turnover_assigned', 'issue_assigned'].map(
    (type) => ({ id: type, type, memberId: 'me', targetId: 'far', createdAt: '2031-01-01' }),
  );
  const read = await deviceHolding({ notifications });
  const since = async (historyLoaded) => {
    const { data } = await read(listNotifications, { memberIds: ['me'], limit: 9, historyLoaded });
    return data.rows.map((row) => row.since);
  };
  assert.deepEqual(await since(false), [null, null, null]);
  assert.deepEqual(await since(true), ['withdrawn', 'withdrawn', 'withdrawn']);
});
