import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeNote, EVENT_TYPES, eventWords, EVIDENCE_TEXTS, LANGUAGES } from '#core';
import { TEXT } from '../../evidence/report/style.js';
import { breakLines, drawable, STAND_IN, widthOf } from '../../evidence/report/type.js';
import { REPORT_TEXTS } from '../../evidence/texts/index.js';
import { wordingFor } from '../../evidence/wording.js';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsIn = (language) =>
  flatten({ ...REPORT_TEXTS[language], trail: EVIDENCE_TEXTS[language] });
const shapeOf = (language) =>
  textsIn(language).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);

const members = new Map([
  ['here', { state: 'active', displayName: '<b>$t(title) {{round}}' }],
  ['gone', { state: 'removed', displayName: 'Carla' }],
]);
const wordingIn = (language) =>
  wordingFor({ evidence: { turnover: { timezone: 'UTC' } }, members }, language);
const sentenceOf = (event, language) =>
  eventWords({ round: 1, last: {}, ...event }, wordingIn(language)).sentence;

for (const language of LANGUAGES) {
  test(`${language} has English's keys and placeholders, and the font draws it all`, () => {
    assert.deepEqual(shapeOf(language), shapeOf('en'));
    for (const [key, text] of textsIn(language).filter(([name]) => name !== 'check.undrawable')) {
      for (const style of [TEXT.body, TEXT.item]) assert.equal(drawable(text, style), text, key);
    }
  });

  test(`${language} has a whole sentence for every event`, () => {
    const dueAt = '2027-01-06T10:00:00.000Z';
    for (const type of [...EVENT_TYPES, 'picked', 'note_removed']) {
      const event = { type, actorId: 'gone', memberId: 'gone', dueAt, earlierDueAt: dueAt };
      assert.doesNotMatch(sentenceOf(event, language), /trail|{{/);
    }
  });
}

test("English uses the spec's words, and a clock's error reads as a span", () => {
  const { t, nameOf } = wordingIn('en');
  assert.deepEqual(['gone', 'unknown'].map(nameOf), ['Former member', 'Former member']);
  assert.equal(describeNote('captured_offline', {}, t), 'captured offline');
  const spanOf = (minutes) =>
    describeNote('clock_behind', { clockErrorAtSendMs: -minutes * 60_000 }, t).match(
      /was (.*) behind/,
    )[1];
  assert.deepEqual([6, 185, 4320].map(spanOf), ['6 min', '3 h 5 min', '3 days']);
});

test("people's text stays text", () => {
  const itemTitle = "$t(title) $& {{actor}} O'Neil";
  const sentence = sentenceOf({ type: 'flagged', actorId: 'here', itemTitle }, 'en');
  assert.equal(sentence, "<b>$t(title) {{round}} flagged “$t(title) $& {{actor}} O'Neil”");
});

test('a character that the fonts lack gets a stand-in, and no other does', () => {
  assert.equal(drawable('Łucja Ștefan Ωμέγα Иван محمد', TEXT.item), 'Łucja Ștefan Ωμέγα Иван محمد');
  assert.equal(drawable('浴室\n\t🧺\u202e!', TEXT.body), `浴室 ${STAND_IN}!`);
});

test('a word wider than its line is broken, and nothing is dropped', () => {
  const title = 'Die Duschkabinenglasabtrennungsreinigung ist erledigt';
  const lines = breakLines(title, TEXT.item, 80);
  assert.ok(lines.every((line) => widthOf(line, TEXT.item) <= 80));
  assert.equal(lines.join('').replaceAll(' ', ''), title.replaceAll(' ', ''));
});

test('text without spaces is broken between its words', () => {
  assert.deepEqual(breakLines('ล้างจานให้สะอาด', TEXT.item, 32), ['ล้างจาน', 'ให้', 'สะอาด']);
});
