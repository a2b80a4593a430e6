import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS, LANGUAGES, MINUTE_MS } from '#core';
import {
  addPhoto,
  approvedTurnover,
  bodyOf,
  createChecklist,
  createClock,
  createTeam,
  scheduleTurnover,
  sha256Of,
  startTestServer,
  submittedTurnover,
} from '../../../tests/support/index.js';
import {
  assertInsideMargins,
  cycle,
  damagePages,
  damageStored,
  pageCount,
  photoIdsOn,
  raiseIssue,
  retake,
  staticPhoto,
  textOf,
} from './support.js';

const clock = createClock();
let server, team, owner, cleaner;

before(async () => {
  server = await startTestServer({ now: clock.now });
  team = await createTeam(server);
  ({ owner, cleaner } = team);
});
after(() => server.close());

const ask = ({ id }, query) =>
  owner.request('GET', `/issues/${id}/claim.pdf?${new URLSearchParams(query)}`);

const later = () => clock.advance(MINUTE_MS);

/** Two approved turnovers, and a third in which the cleaner finds and reports damage. */
const damageCase = async ({ photoFor, note = 'Wine, right through' } = {}) => {
  const checklist = await createChecklist(owner);
  const oldest = await approvedTurnover(team, checklist);
  later();
  const last = await approvedTurnover(team, checklist, { photoFor });
  clock.advance(3 * DAY_MS);
  const current = await scheduleTurnover(team, checklist);
  const turnoverItemId = current.items[0].id;
  await cleaner.perform('turnover.open', { id: current.id, round: 1 });
  const bytes = () => ({ bytes: photoFor?.() });
  const found = await addPhoto(cleaner, { turnoverItemId, purpose: 'found' }, bytes());
  const issue = await raiseIssue(cleaner, current, { turnoverItemId, note }, bytes());
  later();
  return { checklist, oldest, last, current, found, issue };
};

const addToIssue = async (client, { id }, options) => {
  const photo = await addPhoto(client, { issueId: id }, options);
  await client.perform('issue.save', { id, photoIds: [photo.id] });
  return photo;
};

const finish = async (turnover) => {
  turnover.photos = [];
  for (const item of turnover.items) turnover.photos.push(await retake(cleaner, item));
  await cleaner.perform('turnover.submit', { id: turnover.id, round: 1 });
};

test('the last approved photo stands beside the damage, before and after the approval', async () => {
  const { checklist, last, current, found, issue } = await damageCase();
  const shown = [last.photos[0], issue.photo, found];
  const [page] = await damagePages(owner, issue, { cost: '€240', reservation: 'HM42' });
  assert.deepEqual(
    photoIdsOn(page),
    shown.map(({ id }) => id),
  );
  for (const { bytes } of shown) assert.ok(page.text.includes(sha256Of(bytes).slice(0, 12)));
  assert.match(page.text, /Cracked tile Bathroom › Towels folded Carla reported .* 3 days earlier/);
  assert.match(page.text, /The host’s statement.* Reservation HM42 Cost €240/);
  assert.match(page.text, /Before Sealed Last approved After Not sealed .*“Wine, right through”/);
  assert.match(page.text, /Partly sealed/);

  await finish(current);
  await owner.perform('turnover.approve', { id: current.id, round: 1 });
  later();
  await approvedTurnover(team, checklist);
  await owner.perform('issue.save', { id: issue.id, note: 'Plumber: door code 4711' });
  const sealed = await damagePages(owner, issue);
  assert.deepEqual(photoIdsOn(...sealed), photoIdsOn(page));
  assert.match(textOf(sealed), /“Wine, right through”.*as they stood at the approval/);
  assert.doesNotMatch(textOf(sealed), /4711|Not sealed|Partly/);

  await addToIssue(owner, issue);
  await owner.perform('issue.save', { id: issue.id, removePhotoIds: [issue.photo.id] });
  assert.match(textOf(await damagePages(owner, issue)), /After Not sealed.*Partly.*left out: 1/);
});

test('a turnover’s own result is the “before” only if it was approved before the report', async () => {
  const { last, current } = await damageCase();
  const about = { turnoverItemId: current.items[0].id };
  await finish(current);
  later();
  const atReview = await raiseIssue(owner, current, about);
  later();
  await owner.perform('turnover.approve', { id: current.id, round: 1 });
  later();
  const afterStay = await raiseIssue(owner, current, about);

  assert.equal(photoIdsOn(...(await damagePages(owner, atReview)))[0], last.photos[0].id);
  const pages = await damagePages(owner, afterStay);
  assert.deepEqual(photoIdsOn(...pages), [current.photos[0].id, afterStay.photo.id]);
  assert.match(textOf(pages), /title and note are not sealed/);
});

test('the host may choose any earlier photo of that home, and no other', async () => {
  const { checklist, oldest } = await damageCase();
  const issue = await raiseIssue(owner, { id: null, propertyId: checklist.propertyId });
  assert.match(textOf(await damagePages(owner, issue)), /no earlier photo.*Not sealed/);

  for (const [{ id }, words] of [
    [oldest.photos[1], /Before Sealed Chosen by the host · Turnover photo · Sink clean/],
    [checklist.items[0].reference, /Before Not sealed Chosen by the host · Reference/],
  ]) {
    const pages = await damagePages(owner, issue, { before: id });
    assert.deepEqual(photoIdsOn(pages[0]), [id, issue.photo.id]);
    assert.match(pages[0].text, words);
    assert.equal(pageCount(bodyOf(await ask(issue, { before: id }))), 1);
  }

  later();
  const newer = (await submittedTurnover(team, checklist)).photos[0];
  const elsewhere = (await createChecklist(owner)).items[0].reference;
  const foreign = (await createChecklist((await createTeam(server)).owner)).items[0].reference;
  const statusWith = async ({ id }) => (await ask(issue, { before: id })).status;
  for (const photo of [newer, issue.photo]) assert.equal(await statusWith(photo), 400);
  for (const photo of [elsewhere, foreign]) assert.equal(await statusWith(photo), 404);

  assert.match((await ask(issue, { before: 'latest' })).body.error.message, /id of a photo/);

  const bare = { id: randomUUID(), propertyId: checklist.propertyId, title: 'No picture' };
  await owner.perform('issue.save', bare);
  assert.equal((await ask(bare)).body.error.code, 'issue_without_photo');
});

test('an as-found photo that is older than the “before” is not called “after”', async () => {
  const { checklist, current } = await damageCase();
  await finish(current);
  await owner.perform('turnover.approve', { id: current.id, round: 1 });
  later();
  const next = await approvedTurnover(team, checklist);
  later();
  const issue = await raiseIssue(owner, current, { turnoverItemId: current.items[0].id });
  const pages = await damagePages(owner, issue);
  assert.deepEqual(photoIdsOn(...pages), [next.photos[0].id, issue.photo.id]);
});

test('a “before” says that it was flagged, and claims no approval that it never had', async () => {
  const { checklist, current } = await damageCase();
  await finish(current);
  await owner.performAll([
    ['turnoverItem.review', { id: current.items[0].id, verdict: 'flagged', note: 'Stained' }],
    ['turnover.approve', { id: current.id, round: 1 }],
  ]);
  later();
  const { photo } = await raiseIssue(owner, current);
  later();
  const next = await submittedTurnover(team, checklist);
  const issue = await raiseIssue(owner, next, { turnoverItemId: next.items[0].id });
  const textWith = async (query) => textOf(await damagePages(owner, issue, query));
  assert.match(await textWith(), /approved that cleaning.*Last approved · Flagged/);
  assert.doesNotMatch(await textWith({ before: photo.id }), /approved that cleaning|Flagged/);
});

test('an issue outside any turnover counts its removed photos, and measures old ones', async () => {
  const { propertyId } = await createChecklist(owner);
  const issue = await raiseIssue(owner, { id: null, propertyId });
  const id = randomUUID();
  await owner.performAll([
    ['photo.add', { ...issue.photo.payload, id, width: 1, height: 4096 }],
    ['issue.save', { id: issue.id, photoIds: [id], removePhotoIds: [issue.photo.id] }],
  ]);
  // An arrival as the first release stored it: with no measurement.
  const arrival = { uploadedAt: owner.time(), storagePath: issue.photo.storagePath };
  await server.app.db.updateTable('photos').set(arrival).where('id', '=', id).execute();
  const pages = await damagePages(owner, issue);
  assert.match(textOf(pages), /size of 1×4096.*left out: 1/);
  assert.ok(pages[0].photos[0].width > 100);
});

test('a photo that is damaged or still on its way is named, and not drawn', async () => {
  const { checklist, last, found, issue } = await damageCase();
  await addToIssue(cleaner, issue, { upload: false });
  await damageStored(server, last.photos[0]);
  const pages = await damagePages(owner, issue);
  assert.deepEqual(photoIdsOn(...pages), [issue.photo.id, found.id]);
  assert.match(pages[0].text, /has changed.*Waiting to upload.*DOES NOT MATCH ITS SEAL/);

  const loose = await raiseIssue(owner, { id: null, propertyId: checklist.propertyId });
  await damageStored(server, loose.photo);
  assert.match(textOf(await damagePages(owner, loose)), /The stored file has changed/);
});

for (const size of [
  [900, 675],
  [675, 900],
]) {
  test(`seven photos of pure noise, ${size.join('×')}, and the longest notes fit 1 MB and 2 pages`, async () => {
    const photoFor = cycle([await staticPhoto(...size)]);
    const note = 'Wasserschäden überall. '.repeat(87).slice(0, 2000);
    const { last, current, issue } = await damageCase({ photoFor, note });
    await cleaner.perform('turnoverItem.annotate', { id: current.items[0].id, note });
    const capturedAt = new Date(clock.now() - 2 * DAY_MS).toISOString();
    for (let count = 1; count < 5; count += 1) {
      await addToIssue(cleaner, issue, { bytes: photoFor(), capturedAt });
    }
    const query = { cost: 'W'.repeat(80), reservation: 'W'.repeat(80) };
    const pdf = bodyOf(await ask(issue, query));
    assert.ok(pdf.length <= 1_000_000, `${pdf.length} bytes`);
    assert.equal(pdf.toString('latin1').match(/\/DCTDecode/g).length, 7);
    for (const lang of LANGUAGES) {
      const pages = await damagePages(owner, issue, { ...query, lang });
      assert.equal(pages.length, 2, lang);
      assertInsideMargins(pages);
      assert.deepEqual(photoIdsOn(pages[0]).slice(0, 2), [last.photos[0].id, issue.photo.id]);
    }
  });
}
