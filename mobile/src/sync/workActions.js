import { OPS, parseInput } from '@rental-checklist/core';
import { readMeta } from './database/meta.js';
import { SyncError } from '../utils/syncError.js';
import { pushRequest } from './outbox/push.js';
import { discardEntry, retryEntries } from './outbox/remedies.js';
import { insertOps } from './outbox/table.js';
import { discardPhoto } from './captures/remedies.js';
import { saveForm, takePhoto } from './captures/shutter.js';
import { getCapture } from './captures/table.js';
import { makeRoomForCamera } from './photos/cache.js';
import { requestSync } from './sagas/sessionSaga.js';
import { accountChanged, selectAccount, syncRequested } from './state.js';

export const createWorkActions = ({ platform, store, gate, runSaga }) => {
  const { needVault, needSession } = gate;

  // Remembered, so that a shot taken just as access ends is still filed under its workspace.
  let lastWorkspaceId = null;
  store.subscribe(() => {
    lastWorkspaceId = selectAccount(store.getState()).workspace?.id ?? lastWorkspaceId;
  });

  const performIn = (workspaceId, before) => saveForm(needVault(), workspaceId, { before });

  const chooseWorkspace = async (workspaceId) => {
    store.dispatch(accountChanged({ workspaceId }));
    await platform.settings.save({ workspaceId });
  };

  const setInForm = (id, shown) => {
    const session = gate.current();
    session?.inForms[shown ? 'add' : 'delete'](id);
    session?.vault.db.announce(['captures']);
  };

  const syncNow = async () => Boolean(gate.current()) && runSaga(requestSync).toPromise();

  // Only the server knows the code, so this op goes straight to it.
  const sendAcceptance = async ({ vault, api }, member, code) => {
    const op = {
      id: platform.newId(),
      op: 'member.accept',
      workspaceId: member.workspaceId,
      at: vault.nowIso(),
      payload: parseInput(OPS['member.accept'].payload, { id: member.id, code }),
    };
    const meta = await vault.db.read(readMeta);
    const [result] = (await api.push(pushRequest(vault, { ops: [op], meta }))).results;
    if (result?.status === 'applied') {
      await vault.db.write((sql) => insertOps(sql, [{ ...op, state: 'settled', ackedAt: op.at }]));
    } else if (result?.error?.code !== 'already_member') {
      throw new SyncError(result?.error?.code ?? 'server_unreachable');
    }
  };

  return {
    newId: platform.newId,
    perform: async (op, payload) => performIn(lastWorkspaceId, [[op, payload]]),
    performAll: async (pairs, workspaceId = lastWorkspaceId) => performIn(workspaceId, pairs),
    saveForm: async (form) => saveForm(needVault(), lastWorkspaceId, form),
    chooseWorkspace,
    syncNow,

    /** Never fails: the shot is worth trying either way. */
    makeRoomForShot: async () => makeRoomForCamera(needVault()).catch(() => {}),

    /** Resolves to the photo's id once it is safe on the device. */
    async takePhoto(shot) {
      const id = platform.newId();
      if (shot.inForm) setInForm(id, true);
      await takePhoto(needVault(), { id, workspaceId: lastWorkspaceId, ...shot });
      return id;
    },

    /** Takes an unsaved photo out of "Not sent". Resolves to false if it is unsaved no more. */
    async showInForm(id) {
      setInForm(id, true);
      return (await needVault().db.read((sql) => getCapture(sql, id)))?.state === 'unsaved';
    },

    leaveUnsaved: (id) => setInForm(id, false),
    discardUnsaved: async (id) => needVault().inUserOrder(discardPhoto, needVault(), id, 'unsaved'),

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

    async retryEntry(...ids) {
      await retryEntries(needVault(), ids);
      store.dispatch(syncRequested());
    },

    discardEntry: async (id) => discardEntry(needVault(), id),
    readPhotoBytes: async (photoId) => needSession().library.readBytes(photoId),
    prefetchPreviews: async (photoIds) => gate.current()?.library.prefetchPreviews(photoIds),
    verifyTurnover: async (id) => needSession().api.verify(id),
    requestFor: async (path) => needSession().api.requestFor(path),
  };
};
