import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS, LANGUAGES } from '#core';
import {
  addPhoto,
  approvedTurnover,
  createChecklist,
  createTeam,
  scheduleTurnover,
  startTestServer,
  submittedTurnover,
  times,
} from '../../../tests/support/index.js';
import {
  assertInsideMargins,
  cycle,
  damageStored,
  evidenceOf,
  fetchEvidence,
  pageCount,
  photoIdsOn,
  raiseIssue,
  samplePhotos,
  secondRound,
  shortPages,
  staticPhoto,
  textOf,
} from './support.js';

let server, team, owner, cleaner;

before(async () => {
  server = await startTestServer();
  team = await createTeam(server);
  ({ owner, cleaner } = team);
});
after(() => server.close());

const flag = ({ id }, note) => ['turnoverItem.review', { id, verdict: 'flagged', note }];

test('page 1 says which home, who, when, how long before check-in, and whose word that is', async () => {
  const checklist = await createChecklist(owner);
  const place = { id: checklist.propertyId, addressNote: 'Door code 4711' };
  await owner.perform('property.save', { ...place, address: 'Rua Nova 1' });
  const turnover = await approvedTurnover(team, checklist);
  await owner.perform('property.save', { ...place, address: 'Rua Velha 2' });
  const { submittedAt } = (await owner.sync()).turnovers.find(({ id }) => id === turnover.id);
  const checkIn = (hours) => new Date(Date.parse(submittedAt) + hours * HOUR_MS).toISOString();

  const pages = await shortPages(owner, turnover, { reservation: 'HM42', checkIn: checkIn(2) });
  for (const words of [
    /Issued by Seaside Stays, with Rental Checklist Casa Azul Rua Nova 1 This home was cleaned by Carla/,
    /2 h 0 min before the stated check-in\. Olivia approved it on .* Sealed on/,
    /The host’s statement, not part of the record Reservation HM42 Check-in/,
  ]) {
    assert.match(pages[0].text, words);
  }
  assert.match(
    pages.at(-1).text,
    /leaves out the reference.*https:\/\/clean.example.com\/evidence-key/,
  );
  assert.doesNotMatch(textOf(pages), /4711|Rua Velha/);
  assert.deepEqual(
    photoIdsOn(...pages),
    turnover.photos.map(({ id }) => id),
  );

  const late = textOf(await shortPages(cleaner, turnover, { checkIn: checkIn(-1) }));
  assert.match(late, /1 h 0 min after the stated check-in.*Statement by Carla/);
});

test('a turnover from before the address prints today’s as the host’s statement', async () => {
  const checklist = await createChecklist(owner);
  const turnover = await approvedTurnover(team, checklist);
  await owner.perform('property.save', { id: checklist.propertyId, address: 'Rua Nova 1' });
  assert.match(textOf(await shortPages(owner, turnover)), /Rua Nova 1 \(the host’s statement/);
});

test('no flag or note in the rooms shown is hidden, and the other rooms are named', async () => {
  const rooms = { Bathroom: ['Towels', 'Mirror', 'Bath', 'Soap'], Kitchen: ['Sink'] };
  const checklist = await createChecklist(owner, { rooms });
  const capturedAt = new Date(server.now() - 2 * DAY_MS).toISOString();
  const turnover = await submittedTurnover(team, checklist, { submit: false, capturedAt });
  const { id, items } = turnover;
  const [towels, mirror, bath, soap, sink] = items;
  await addPhoto(cleaner, { turnoverItemId: bath.id, purpose: 'extra' });
  await raiseIssue(cleaner, turnover, { turnoverItemId: bath.id, note: 'Behind the tap' });
  await raiseIssue(cleaner, turnover, { title: 'Smell of smoke' });
  await cleaner.performAll([
    ['turnoverItem.annotate', { id: bath.id, note: `${'It drains slowly. '.repeat(40)}The end.` }],
    ['turnoverItem.skip', { id: soap.id, naReason: 'None was delivered' }],
    ['turnover.submit', { id, round: 1 }],
  ]);
  const [redone] = await secondRound(team, turnover, [towels]);
  await owner.performAll([
    flag(mirror, 'Streaks'),
    flag(sink, 'Crumbs'),
    ['turnover.approve', { id, round: 2 }],
  ]);

  const pages = await shortPages(owner, turnover, { rooms: [checklist.rooms[0].id] });
  const text = textOf(pages);
  for (const words of [
    'Flagged in round 1 – “Stain on towel”',
    'Flagged Reviewer’s note: Streaks',
    'It drains slowly. The end.',
    'Cracked tile – “Behind the tap”',
    'Smell of smoke',
    'Not applicable: None was delivered',
    'captured offline',
    'shows 1 of 2 rooms. Left out: Kitchen. Items there with a flag or an issue: 1.',
    'replaced or of issues): 6.',
  ]) {
    assert.ok(text.includes(words), words);
  }
  assert.equal(text.match(/Streaks/g).length, 1);
  assert.doesNotMatch(text, /Crumbs|Sink/);
  assert.deepEqual(photoIdsOn(...pages), [redone.id, turnover.photos[1].id, turnover.photos[2].id]);
});

test('it claims no cleaning, approval or seal that there is not', async () => {
  const checklist = await createChecklist(owner);
  const planned = textOf(await shortPages(owner, await scheduleTurnover(team, checklist)));
  assert.match(planned, /The cleaning has not begun.*Towels folded Not done.*NOT SEALED/);
  const waiting = textOf(await shortPages(owner, await submittedTurnover(team, checklist)));
  assert.match(waiting, /cleaned by Carla.*Not sealed/);
  assert.doesNotMatch(waiting, /approved it/);

  const turnover = await approvedTurnover(team, checklist);
  await damageStored(server, turnover.photos[0]);
  const pages = await shortPages(owner, turnover);
  assert.match(textOf(pages), /The stored file has changed.*DOES NOT MATCH ITS SEAL/);
  assert.deepEqual(photoIdsOn(...pages), [turnover.photos[1].id]);
});

test('empty fields are passed over, and wrong ones are named', async () => {
  const checklist = await createChecklist(owner);
  const turnover = await approvedTurnover(team, checklist);
  const ask = (query) => fetchEvidence(owner, turnover, `claim.pdf?${query}`);
  const [one, other] = checklist.rooms.map(({ id }) => id);
  const good = [
    'rooms=&checkIn=&reservation=',
    `rooms=${one},${other}`,
    `rooms=${one}&rooms=${one}`,
    `rooms=${one}, ${other},`,
    'lang=',
    'lang=pt-BR',
    'checkIn=2027-01-06T15:00:00+01:00',
    'checkIn=2027-01-06 15:00',
  ];
  for (const query of [...good, 'checkIn=9999-12-31T23:59:59-10:00']) {
    assert.equal(pageCount(await evidenceOf(owner, turnover, `claim.pdf?${query}`)), 1, query);
  }
  const bad = [
    `rooms=${randomUUID()}`,
    'rooms=Bathroom',
    'checkIn=3pm',
    `reservation=${'x'.repeat(81)}`,
  ];
  for (const query of bad) {
    const { status, body } = await ask(query);
    assert.equal(status, 400, query);
    assert.ok(body.error.message.startsWith(query.split('=')[0]), body.error.message);
    assert.match(body.error.message, /rooms of this turnover|such as 2027|80 characters/);
  }
});

test('a check-in with no offset is read on the home’s clock', async () => {
  const checklist = await createChecklist(owner);
  await owner.perform('property.save', { id: checklist.propertyId, timezone: 'Asia/Tokyo' });
  const turnover = await approvedTurnover(team, checklist);
  for (const checkIn of ['2027-01-06T15:00', '2027-01-06T15:00:00', '2027-01-06T01:00:00-05:00']) {
    const text = textOf(await shortPages(owner, turnover, { checkIn }));
    assert.match(text, /Check-in Jan 6, 2027, 15:00:00 UTC\+09:00/, checkIn);
  }
});

test('it says whether the seal holds the issues’ words', async () => {
  const turnover = await submittedTurnover(team, await createChecklist(owner));
  await raiseIssue(owner, turnover);
  await owner.perform('turnover.approve', { id: turnover.id, round: 1 });
  assert.match(textOf(await shortPages(owner, turnover)), /As they stood at the approval.*Cracked/);
});

const assertFitsDispute = async (jpegs, { note = () => 'Ein Kratzer, der schon da war.' } = {}) => {
  const titles = times(8, () => 'Duschkabine streifenfrei poliert');
  const rooms = Object.fromEntries(times(5, (index) => [`Schlafzimmer ${index}`, titles]));
  const checklist = await createChecklist(owner, { rooms, references: false });
  await owner.perform('property.save', { id: checklist.propertyId, address: 'Rua Nova 1' });
  const capturedAt = new Date(server.now() - 2 * DAY_MS).toISOString();
  const options = { submit: false, photoFor: cycle(jpegs), capturedAt };
  const turnover = await submittedTurnover(team, checklist, options);
  const { id, items } = turnover;
  await cleaner.performAll([
    ...items.map((item, index) => ['turnoverItem.annotate', { id: item.id, note: note(index) }]),
    ['turnover.submit', { id, round: 1 }],
  ]);
  await owner.perform('turnover.approve', { id, round: 1 });

  const query = { reservation: 'HM42', checkIn: owner.time() };
  const pdf = await evidenceOf(owner, turnover, `claim.pdf?lang=de&${new URLSearchParams(query)}`);
  assert.ok(pdf.length <= 1_000_000, `${pdf.length} bytes`);
  assert.equal(pdf.toString('latin1').match(/\/DCTDecode/g).length, 40);
  const english = textOf(await shortPages(owner, turnover));
  assert.match(english, /Remark 1 – The capture time is before the turnover was created/);
  assert.equal(english.match(/captured offline · Remark 1/g).length, 40);
  const lengths = [pageCount(pdf)];
  for (const lang of LANGUAGES) {
    const pages = await shortPages(owner, turnover, { ...query, lang });
    assertInsideMargins(pages);
    for (const { width, height } of pages.flatMap((page) => page.photos)) {
      assert.ok(Math.max(width, height) >= 105, `${width} × ${height} points`);
    }
    lengths.push(pages.length);
  }
  return lengths;
};

const assertFourPages = (lengths) => assert.ok(Math.max(...lengths) <= 4, String(lengths));

test('40 items of pure noise, each with notes, fit 1 MB and 4 pages', async () => {
  assertFourPages(await assertFitsDispute([await staticPhoto(480, 360)]));
  assertFourPages(await assertFitsDispute([await staticPhoto(360, 480)]));
});

test('so do real photos', { skip: !process.env.PHOTO_SAMPLES }, async () => {
  assertFourPages(await assertFitsDispute(await samplePhotos()));
});

test('long notes add pages, but not bytes beyond the limit', async () => {
  const note = (item) => String.fromCodePoint(...times(200, (at) => 0x4e00 + item * 20 + at));
  const [length] = await assertFitsDispute([await staticPhoto(480, 360)], { note });
  assert.ok(length > 4);
});
