import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../settings.js';

test('by default the server is private, trusts no proxy and keeps data in the home folder', () => {
  const settings = readSettings({ XDG_DATA_HOME: '/home/ana/data', PORT: '', DATABASE_URL: '' });
  const { host, port, dataDir, databaseUrl, trustProxy } = settings;
  assert.deepEqual(
    [host, port, dataDir, databaseUrl, trustProxy],
    ['127.0.0.1', 3000, '/home/ana/data/rental-checklist', undefined, undefined],
  );
});

test('given settings are tidied', () => {
  const { port, publicUrl, trustProxy } = readSettings({
    PORT: '0',
    PUBLIC_URL: 'https://clean.example.com/',
    TRUST_PROXY: '127.0.0.1, fd00::/8',
  });
  assert.deepEqual(
    [port, publicUrl, trustProxy],
    [0, 'https://clean.example.com', ['127.0.0.1', 'fd00::/8']],
  );
});

test('a bad setting gets one line that names it, without its value', () => {
  const cases = [
    ['PORT', '8o8o'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://ana:secret@db'],
    ['PUBLIC_URL', 'rentals.test'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['SIGN_UP', 'closed'],
    ['LOG_LEVEL', 'loud'],
  ];
  for (const [name, value] of cases) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => new RegExp(`^${name} must .*$`).test(message) && !message.includes(value),
    );
  }
});
