import { OPS, parseInput } from '@rental-checklist/core';
import { readMeta } from './database/meta.js';
import { SyncError } from '../utils/syncError.js';
import { draftsIn, enqueue } from './outbox/enqueue.js';
import { pushRequest } from './outbox/push.js';
import { discardEntry, retryEntry } from './outbox/remedies.js';
import { insertOps } from './outbox/table.js';
import { capturePhoto } from './photos/capture.js';
import { discardDraft, isUnsaved, keepDraft, saveDraft } from './photos/drafts.js';
import { requestSync } from './sagas/sessionSaga.js';
import { accountChanged, draftClosed, draftOpened, selectAccount, syncRequested } from './state.js';

export const createWorkActions = ({ platform, store, sessions, runSaga }) => {
  const { needAccount, needSession } = sessions;

  // Remembered, so that a shot taken just as access ends is still filed under its workspace.
  let lastWorkspaceId = null;
  store.subscribe(() => {
    lastWorkspaceId = selectAccount(store.getState()).workspace?.id ?? lastWorkspaceId;
  });

  const performIn = (workspaceId, pairs) => {
    const account = needAccount();
    return account.inUserOrder(() =>
      account.db.write((sql) => enqueue(account, sql, draftsIn(workspaceId, pairs))),
    );
  };

  const chooseWorkspace = async (workspaceId) => {
    store.dispatch(accountChanged({ workspaceId }));
    await platform.settings.save({ workspaceId });
  };

  const closeDraft = (photoId) => void store.dispatch(draftClosed(photoId));

  const syncNow = async () => Boolean(sessions.current()) && runSaga(requestSync).toPromise();

  // Only the server knows the code, so this op goes straight to it.
  const sendAcceptance = async ({ account, api }, member, code) => {
    const op = {
      id: platform.newId(),
      op: 'member.accept',
      workspaceId: member.workspaceId,
      at: account.nowIso(),
      payload: parseInput(OPS['member.accept'].payload, { id: member.id, code }),
    };
    const meta = await account.db.read(readMeta);
    const [result] = (await api.push(pushRequest(account, { ops: [op], meta }))).results;
    if (result?.status === 'applied') {
      await account.db.write((sql) =>
        insertOps(sql, [{ ...op, state: 'settled', ackedAt: op.at }]),
      );
    } else if (result?.error?.code !== 'already_member') {
      throw new SyncError(result?.error?.code ?? 'server_unreachable');
    }
  };

  return {
    newId: platform.newId,
    perform: async (op, payload) => performIn(lastWorkspaceId, [[op, payload]]),
    performAll: async (pairs) => performIn(lastWorkspaceId, pairs),
    capturePhoto: async (shot) => capturePhoto(needAccount(), lastWorkspaceId, shot),
    chooseWorkspace,
    syncNow,

    /** Stores a form's photo, and resolves to its id. It stays out of "Not sent" until closed. */
    async keepDraft(shot) {
      const photoId = platform.newId();
      store.dispatch(draftOpened(photoId));
      try {
        await keepDraft(needAccount(), { ...shot, photoId, workspaceId: lastWorkspaceId });
      } catch (error) {
        closeDraft(photoId);
        throw error;
      }
      return photoId;
    },

    /** Takes a draft out of "Not sent" for a form. Resolves to false if it is a draft no more. */
    async reopenDraft(photoId) {
      const unsaved = await isUnsaved(needAccount(), photoId);
      if (unsaved) store.dispatch(draftOpened(photoId));
      return unsaved;
    },

    saveDraft: async (photoId, work) => saveDraft(needAccount(), photoId, work),
    discardDraft: async (photoId) => discardDraft(needAccount(), photoId),
    closeDraft,

    async createWorkspace(name) {
      const session = needSession();
      const id = platform.newId();
      await performIn(id, [['workspace.create', { id, name, memberId: platform.newId() }]]);
      await chooseWorkspace(id);
      await session.publishMemberships();
      return id;
    },

    async acceptInvite({ member, code }) {
      await sendAcceptance(needSession(), member, code);
      await chooseWorkspace(member.workspaceId);
      await syncNow();
    },

    async retryEntry(id) {
      await retryEntry(needAccount(), id);
      store.dispatch(syncRequested());
    },

    discardEntry: async (id) => discardEntry(needAccount(), id),
    readPhotoBytes: async (photoId) => needSession().library.readBytes(photoId),
    prefetchPreviews: async (photoIds) => sessions.current()?.library.prefetchPreviews(photoIds),
    verifyTurnover: async (id) => needSession().api.verify(id),
    evidenceRequest: async (...request) => needSession().api.evidenceRequest(...request),
  };
};
