import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fields, parseInput, requests } from '../index.js';

// For each field: what is typed and what is stored, then what is refused and with which problem.
const CASES = {
  name: {
    stores: [
      ['  Casa   Azul ', 'Casa Azul'],
      ['Casa\u00a0Azul\r\n', 'Casa Azul'],
      ['Flat 2\tTop\nfloor', 'Flat 2 Top floor'],
      ['Jose\u0301', 'José'],
      ['O\'Brien\'s <b>"Loft"</b> & Co', 'O\'Brien\'s <b>"Loft"</b> & Co'],
      ['海の家', '海の家'],
      ['👩‍👩‍👧 room', '👩‍👩‍👧 room'],
      ['🏠'.repeat(80), '🏠'.repeat(80)],
      ['Cut\u0000 off\ud83c', 'Cut off'],
    ],
    refuses: ['', '   ', '\n', '\u200b', '\u200e \u2060', 'x'.repeat(81), null, 12],
    problem: 'name_length',
  },
  note: {
    stores: [
      ['', ''],
      ['Stain on towel\r\n\r\n- left one\n', 'Stain on towel\n\n- left one'],
      ['x'.repeat(2000), 'x'.repeat(2000)],
    ],
    refuses: ['x'.repeat(2001)],
    problem: 'note_length',
  },
  addressNote: {
    stores: [
      ['  ', null],
      [null, null],
      ['Rua das Flores 3\n2.º Esq.', 'Rua das Flores 3\n2.º Esq.'],
    ],
    refuses: ['x'.repeat(501)],
    problem: 'address_length',
  },
  naReason: {
    stores: [[' n/a ', 'n/a']],
    refuses: ['no', 'no    ', '👍👍', '\u200b\u200b\u200b', 'x'.repeat(201)],
    problem: 'reason_length',
  },
  email: {
    stores: [
      [' Carla@Example.COM ', 'carla@example.com'],
      ["o'brien+casa@mail.example.co.uk", "o'brien+casa@mail.example.co.uk"],
      ['jürgen@müller.example', 'jürgen@müller.example'],
      // Contact apps wrap what is copied from them in direction marks.
      ['\u202acarla@example.com\u202c', 'carla@example.com'],
    ],
    refuses: [
      'carla',
      'carla@example',
      'carla@example,com',
      'carla@example.com.',
      'carla@example..com',
      'carla@example.com,',
      'carla @example.com',
      '<carla@example.com>',
      'Carla <carla@example.com>',
      'carla@example.com, ines@example.com',
    ],
    problem: 'email_format',
  },
  newPassword: {
    stores: [
      [' spaces  stay ', ' spaces  stay '],
      ['contrasen\u0303a', 'contraseña'],
    ],
    refuses: ['1234567', 'x'.repeat(201)],
    problem: 'password_length',
  },
  code: {
    stores: [
      [' abcd-2345\n', 'ABCD2345'],
      ['ABCD 2345', 'ABCD2345'],
    ],
    refuses: ['', ' - '],
    problem: 'required',
  },
  timezone: {
    stores: [
      [' europe/lisbon ', 'Europe/Lisbon'],
      ['Asia/Kolkata', 'Asia/Kolkata'],
      ['UTC', 'UTC'],
    ],
    refuses: ['', 'Lisbon', 'Europe/Atlantis'],
    problem: 'timezone_unknown',
  },
  time: {
    stores: [
      ['2027-03-28T02:30:00+02:00', '2027-03-28T00:30:00.000Z'],
      ['2027-01-06T10:00:00.123456Z', '2027-01-06T10:00:00.123Z'],
    ],
    refuses: ['2027-01-06', '2027-01-06T10:00:00', '2027-02-30T10:00:00Z', '06/01/2027', 0],
    problem: 'time_format',
  },
};

for (const [field, { stores, refuses, problem }] of Object.entries(CASES)) {
  test(`${field} tidies what people type`, () => {
    for (const [typed, stored] of stores) {
      assert.equal(fields[field].parse(typed), stored);
      // The form parses a value, then the device's op, then the server.
      assert.equal(fields[field].parse(stored), stored);
    }
  });

  test(`${field} refuses with ${problem}`, () => {
    const problemOf = (typed) => fields[field].safeParse(typed).error?.issues[0].message;
    assert.deepEqual(
      refuses.filter((typed) => problemOf(typed) !== problem),
      [],
    );
  });
}

test('a refusal names the field and its limit', () => {
  const account = { email: 'carla@example.com', password: 'short', displayName: 'Carla' };
  assert.throws(() => parseInput(requests.signUp, account), {
    code: 'invalid_input',
    message: 'password: Use 8 to 200 characters.',
  });
});

test('a text is measured before it is composed, and the problem names the limit', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  const marks = `a${'\u0301\u0316'.repeat(40_000)}`;
  const problems = ['password', 'newPassword', 'email', 'name', 'note'].map(
    (field) => fields[field].safeParse(marks).error.issues[0].message,
  );
  assert.deepEqual(problems, [
    'password_length',
    'password_length',
    'email_length',
    'name_length',
    'note_length',
  ]);
  assert.equal(fields.note.parse(marks.slice(0, 2000)).length, 2000);
  assert.equal(normalize.mock.callCount(), 0);
});
