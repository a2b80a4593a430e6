import { call, put, race, take } from 'redux-saga/effects';
import { codeOf, SyncError } from '../../utils/syncError.js';
import { ENTRY_TABLES } from '../outbox/entries.js';
import { countPushFailure, pushRequest, readBatch, storeResults } from '../outbox/push.js';
import { connectionChanged, pullWanted } from '../state.js';
import { commitTo, keepDraining } from './effects.js';

function* send({ vault, api }, batch) {
  try {
    const reply = yield call(api.push, pushRequest(vault, batch));
    const answered = new Set(reply.results.map(({ id }) => id));
    if (reply.restored || batch.ops.every(({ id }) => answered.has(id))) return reply;
    throw new SyncError('server_unreachable');
  } catch (error) {
    // Time offline or signed out uses no retries.
    if (!['offline', 'unauthorized'].includes(error.code)) {
      const failed = yield call(countPushFailure, vault, codeOf(error));
      for (const { op, lastError, attempts } of failed) {
        vault.platform.crashReports.reportFailedOp({ op, code: lastError, attempts });
      }
    }
    throw error;
  }
}

function* pushBatch(session, failures) {
  const batch = yield call(readBatch, session.vault, failures);
  if (!batch) return false;
  const [reply] = yield race([call(send, session, batch), take(connectionChanged.type)]);
  if (!reply) return true;
  if (!reply.restored) {
    const refused = yield call(storeResults, session.vault, batch, reply.results);
    if (refused.length > 0) yield call(session.announceRefusals, refused);
  }
  // The pull settles these ops, or deals with the restore.
  yield put(pullWanted());
  return !reply.restored;
}

export function* pushSaga(session) {
  const step = (failures) => pushBatch(session, failures);
  yield call(keepDraining, session.vault.platform, [commitTo(ENTRY_TABLES)], step);
}
