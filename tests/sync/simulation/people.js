import { canReview, canRun, DAY_MS, isHost, isOpenWork, itemsBlockingFinish } from '#core';
import { shootInForm } from '../formShot.js';

// Each act looks at what the phone shows, as its user would, and goes through the app's actions.

const choose = (options, pick) => options[pick % options.length];
const dueAtFor = ({ phone, pick }) =>
  new Date(phone.now() + ((pick >> 1) % 3) * DAY_MS).toISOString();
const openTurnovers = async (phone) => (await phone.find('turnovers')).filter(isOpenWork);

const shoot = async ({ stage, phone }, item, round, purpose) => {
  const bytes = stage.newJpeg();
  stage.saved.set(await phone.shoot(item.id, bytes, round, purpose), { phone, bytes });
};

// `form` is `{place, target, before}`. Whatever happens, it closes in the end.
const saveForm = async ({ stage, phone }, id, { target, before }) => {
  const { saveForm, leaveUnsaved } = phone.actions;
  await saveForm({ photoIds: [id], place: target, before }).finally(() => leaveUnsaved(id));
  const noted = stage.saved.get(id);
  if (noted) noted.unsavedForm = null;
};

const withPhoto = async (actor, form) => {
  const { stage, phone } = actor;
  const bytes = stage.newJpeg();
  const id = await shootInForm(phone, form.place, bytes);
  stage.saved.set(id, { phone, bytes, unsavedForm: form });
  if (stage.random.oneIn(6)) phone.actions.leaveUnsaved(id);
  else await saveForm(actor, id, form);
};

const continueForm = async (actor, id) => {
  const form = actor.stage.saved.get(id)?.unsavedForm;
  if (form && (await actor.phone.actions.showInForm(id))) await saveForm(actor, id, form);
};

const clean = async (actor, { id, state, round }) => {
  const { stage, phone } = actor;
  const { perform } = phone.actions;
  if (state !== 'in_progress') await perform('turnover.open', { id, round });
  const current = state === 'needs_fixes' ? round + 1 : round;
  const items = await phone.find('turnoverItems', { turnoverId: id });
  for (const item of itemsBlockingFinish(items)) {
    if (stage.random.oneIn(6)) return;
    if (stage.random.oneIn(6)) await shoot(actor, item, current, 'found');
    await shoot(actor, item, current);
    if (stage.random.oneIn(8)) await shoot(actor, item, current, 'extra');
    if (stage.random.oneIn(6)) await shoot(actor, item, current);
    if (stage.random.oneIn(6)) {
      await perform('turnoverItem.skip', { id: item.id, naReason: 'Locked', round: current });
    }
  }
  await perform('turnover.submit', { id, round: current });
};

const review = async ({ phone, pick }, { id, round }) => {
  const { perform } = phone.actions;
  const item = choose(await phone.find('turnoverItems', { turnoverId: id }), pick);
  const verdict = pick % 5 < 2 ? 'flagged' : 'ok';
  if (item) await perform('turnoverItem.review', { id: item.id, verdict, note: 'Stain', round });
  if (pick % 7 === 0) return;
  await perform(verdict === 'ok' ? 'turnover.approve' : 'turnover.requestFixes', { id, round });
};

const cleanerFor = async ({ phone, pick }) => {
  const role = pick % 5 === 0 ? ['owner', 'cohost'] : 'cleaner';
  return choose(await phone.find('members', { role, state: 'active' }), pick >> 3);
};

const schedule = async (actor) => {
  const { stage, phone, pick } = actor;
  const cleaner = await cleanerFor(actor);
  const [inspector] = await phone.find('members', { role: 'inspector', state: 'active' });
  if (!cleaner) return;
  await phone.actions.perform('turnover.create', {
    id: stage.newId(),
    propertyId: stage.propertyId,
    cleanerId: cleaner.id,
    inspectorId: (pick % 3 > 0 && inspector?.id) || null,
    dueAt: dueAtFor(actor),
  });
};

export const ANYONE = {
  async work(actor) {
    const { phone, member, pick } = actor;
    const due = (await openTurnovers(phone)).filter((turnover) =>
      (turnover.state === 'submitted' ? canReview : canRun)(member, turnover),
    );
    const turnover = choose(due, pick >> 2);
    if (turnover) await (turnover.state === 'submitted' ? review : clean)(actor, turnover);
    else if (isHost(member) && pick % 3 === 0) await schedule(actor);
  },

  async raiseIssue(actor) {
    const { stage, phone, member, pick } = actor;
    const turnover = choose(await phone.find('turnovers'), pick);
    const existing = pick % 2 === 0 && choose(await phone.find('issues'), pick >> 1);
    if (!turnover && !existing) return;
    const id = existing?.id ?? stage.newId();
    const assigneeId = isHost(member) ? (await cleanerFor(actor))?.id : undefined;
    const priority = pick % 3 === 0 ? 'urgent' : undefined;
    const place = !existing && { propertyId: stage.propertyId, turnoverId: turnover.id };
    await withPhoto(actor, {
      place: existing ? { issueId: id } : { turnoverId: turnover.id },
      target: { issueId: id },
      before: [['issue.save', { id, ...place, title: `Leak ${pick}`, assigneeId, priority }]],
    });
  },

  async tendOutbox(actor) {
    const { stage, phone, pick } = actor;
    const entry = choose((await phone.outbox()).notSent, pick);
    const unread = choose(await phone.find('notifications', { readAt: null }), pick);
    if (unread) await phone.actions.perform('notification.read', { id: unread.id });
    if (!entry) return;
    if (pick % 4 === 0) {
      stage.saved.delete(entry.id);
      return phone.actions.discardEntry(entry.id);
    }
    await (entry.state === 'unsaved'
      ? continueForm(actor, entry.id)
      : phone.actions.retryEntry(entry.id));
  },
};

export const HOSTS = {
  schedule,

  async editChecklist(actor) {
    const { stage, phone, pick } = actor;
    const existing = pick % 4 > 0 && choose(await phone.find('items'), pick >> 2);
    const id = existing?.id ?? stage.newId();
    await withPhoto(actor, {
      place: { roomId: stage.roomId },
      target: { itemId: id },
      before: [['item.save', { id, roomId: stage.roomId, title: `Item ${pick}` }]],
    });
  },

  editProperty: ({ stage, phone, pick }) =>
    phone.actions.perform('property.save', {
      id: stage.propertyId,
      [choose(['name', 'addressNote'], pick)]: `Casa ${pick}`,
    }),

  async reassign(actor) {
    const turnover = choose(await openTurnovers(actor.phone), actor.pick);
    const cleaner = await cleanerFor(actor);
    if (!turnover || !cleaner) return;
    await actor.phone.actions.perform('turnover.reassign', {
      id: turnover.id,
      cleanerId: cleaner.id,
      ...(actor.pick % 3 === 0 && { dueAt: dueAtFor(actor) }),
    });
  },

  async cancel({ phone, pick }) {
    const turnover = choose(await openTurnovers(phone), pick);
    if (turnover) await phone.actions.perform('turnover.cancel', { id: turnover.id });
  },

  changeTeam({ stage, phone, pick }) {
    const id = choose(stage.people.slice(1), pick).memberId;
    const role = choose([null, null, 'cohost', 'cleaner', 'inspector'], pick >> 2);
    return role
      ? phone.actions.perform('member.setRole', { id, role })
      : phone.actions.perform('member.remove', { id });
  },
};
