import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#core';
import { drawPhoto } from '../../tests/support/drawPhoto.js';

export const smallPhoto = () => drawPhoto(randomUUID(), 16);

const ROOMS = {
  'Salle de bain': [
    { title: 'Serviettes pliées', instruction: 'In thirds,\n"label" down' },
    'Spiegel & Größe: a title that is too long to be kept whole in a file’s name',
    'Shower',
  ],
  台所: ['流し台', 'Oven', { title: 'Bins emptied', photoRequired: false }],
  Bedroom: ['Bed made', 'Wardrobe', 'Windows', 'Floor', 'Lamps', 'Desk'],
};

/** A sealed turnover to which everything has happened that its record can tell. */
const eventfulTurnover = async (release, { team, pass, clock }, checklist, usedBytes) => {
  const { owner, cleaner, inspector } = team;
  const leaver = await release.addMember(owner, 'cleaner', { displayName: 'Łucja' });
  const turnover = await release.scheduleTurnover({ ...team, cleaner: leaver }, checklist);
  const { id, items } = turnover;
  const [towels, mirror, shower, sink, oven, bins, bed, wardrobe, windows, ...others] = items;
  const timeIn = (ms) => new Date(clock.now() + ms).toISOString();
  const shoot = async (who, item, { clockErrorMs, resent, upload = true, ...options } = {}) => {
    await pass(MINUTE_MS);
    const target = { turnoverItemId: item.id, clockErrorMs };
    const photo = await release.preparePhoto(who, target, {
      bytes: await smallPhoto(),
      ...options,
    });
    await who.attempt('photo.add', photo.payload, { resent });
    await who.perform('turnoverItem.complete', { id: item.id, photoId: photo.id });
    if (upload) await release.uploadAll(who, [photo]);
    return photo;
  };
  const report = async (who, fields) =>
    release.raiseIssue(who, turnover, fields, { bytes: await smallPhoto() });

  await leaver.perform('turnover.open', { id, round: 1 });
  await shoot(leaver, towels);
  await owner.perform('turnover.reassign', { id, cleanerId: cleaner.memberId });
  await shoot(cleaner, towels, { clockErrorMs: HOUR_MS, capturedAt: timeIn(HOUR_MS) });
  await shoot(cleaner, mirror, { clockErrorMs: -HOUR_MS, capturedAt: timeIn(-HOUR_MS) });
  await shoot(cleaner, sink, { bytes: usedBytes });
  await shoot(cleaner, windows, { resent: true });
  const slow = await shoot(cleaner, shower, { upload: false });
  const lost = await shoot(cleaner, bed, { upload: false });
  const late = await shoot(cleaner, wardrobe, { upload: false });
  const issue = await report(cleaner, { turnoverItemId: mirror.id, priority: 'urgent' });
  await cleaner.performAll([
    ...[oven, ...others].map((item) => ['turnoverItem.skip', { id: item.id, naReason: 'Locked' }]),
    ['turnoverItem.complete', { id: bins.id }],
    ['photo.reportLost', { id: lost.id }],
    ['turnover.submit', { id, round: 1 }],
  ]);
  await pass(DAY_MS + HOUR_MS);
  await release.uploadAll(cleaner, [slow]);
  await release.secondRound(team, turnover, [mirror, bed, wardrobe], { photoFor: smallPhoto });
  await inspector.performAll([
    ['turnoverItem.review', { id: towels.id, verdict: 'ok', note: 'Très bien' }],
    ['turnoverItem.review', { id: sink.id, verdict: 'flagged', note: 'Still a mark' }],
    ['turnover.approve', { id, round: 2 }],
  ]);

  await pass(HOUR_MS);
  await release.uploadAll(cleaner, [late]);
  await report(owner, { title: 'Guest says it was dirty', note: 'Found after approval' });
  await owner.performAll([
    ['issue.save', { id: issue.id, assigneeId: cleaner.memberId, status: 'in_progress' }],
    ['item.save', { id: checklist.items[0].id, title: 'Towels rolled' }],
    ['member.remove', { id: leaver.memberId }],
  ]);
  return turnover;
};

/** A workspace's history, through the API. Resolves to what the tests have to know by name. */
export const serverStory = async (release, world) => {
  const { team } = world;
  const { owner } = team;
  const photoFor = smallPhoto;
  const selfReviewed = await release.approvedTurnover({ owner, cleaner: owner }, world.checklist, {
    photoFor,
  });
  const plan = { name: 'Łódź "Loft"', timezone: 'Europe/Warsaw', rooms: ROOMS, photoFor };
  const checklist = await release.createChecklist(owner, plan);
  const eventful = await eventfulTurnover(release, world, checklist, selfReviewed.photos[0].bytes);

  await owner.perform('turnover.cancel', { id: world.turnover.id });
  const sold = await release.createChecklist(owner, { name: 'Old Mill', photoFor });
  await release.scheduleTurnover(team, sold);
  await owner.perform('property.delete', { id: sold.propertyId });
  const email = 'invited@example.com';

  return {
    checklist,
    sealedIds: [eventful.id, selfReviewed.id],
    deletedPropertyId: sold.propertyId,
    invite: { email, ...(await release.invite(owner, email, 'cleaner')) },
  };
};
