import { call, put, race, take } from 'redux-saga/effects';
import { codeOf, SyncError } from '../../utils/syncError.js';
import { isCut, wasUnderWay } from '../link/noAnswer.js';
import { ENTRY_TABLES } from '../outbox/entries.js';
import { countPushFailure, pushRequest, readBatch, storeResults } from '../outbox/push.js';
import { forgetPushAttempts, usesARetry } from '../retry.js';
import { connectionChanged, pullWanted } from '../state.js';
import { commitTo, keepDraining } from './effects.js';

function* send({ vault, api }, batch) {
  const reply = yield call(api.push, pushRequest(vault, batch));
  const answered = new Set(reply.results.map(({ id }) => id));
  if (reply.restored || batch.ops.every(({ id }) => answered.has(id))) return reply;
  throw new SyncError('server_unreachable');
}

function* countFailure({ vault }, error) {
  for (const { op, lastError, attempts } of yield call(countPushFailure, vault, codeOf(error))) {
    vault.platform.crashReports.reportFailedOp({ op, code: lastError, attempts });
  }
}

function* storeReply(session, batch, reply) {
  if (!reply.restored) {
    const refused = yield call(storeResults, session.vault, batch, reply.results);
    if (refused.length > 0) yield call(session.announceRefusals, refused);
  }
  // The pull settles these ops, or deals with the restore.
  yield put(pullWanted());
}

export function* pushSaga(session) {
  const { vault } = session;
  // Both are about the present backlog, and outlast the restart of its backoff.
  let lastBatchArrived = false;
  let batchesTooLong = 0;

  function* pushBatch(failures) {
    const batch = yield call(readBatch, vault, Math.max(failures, batchesTooLong));
    if (!batch) {
      [lastBatchArrived, batchesTooLong] = [false, 0];
      return false;
    }
    let reply;
    try {
      [reply] = yield race([call(send, session, batch), take(connectionChanged.type)]);
    } catch (error) {
      if (isCut(error) && lastBatchArrived) return true;
      if (isCut(error) && wasUnderWay(error)) batchesTooLong += 1;
      if (usesARetry(error)) yield call(countFailure, session, error);
      throw error;
    } finally {
      lastBatchArrived = Boolean(reply);
    }
    if (!reply) return true;
    yield call(storeReply, session, batch, reply);
    // Those failures were counted against the ops behind this batch too.
    if (failures > 0) yield call(vault.db.write, forgetPushAttempts);
    return !reply.restored;
  }

  yield call(keepDraining, vault.platform, [commitTo(ENTRY_TABLES)], pushBatch);
}
