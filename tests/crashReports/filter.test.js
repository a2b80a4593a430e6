import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '#core';
import { FAILED_OP, filterReport } from '../../mobile/src/services/crashReportFilter.js';

const SECRET = 'Secret';
const sent = (event, hint) => JSON.parse(JSON.stringify(filterReport(event, hint)));
const thrown = (value, frames = []) => ({
  exception: { values: [{ type: 'TypeError', value, stacktrace: { frames } }] },
});

test('nothing outside the allow-list leaves the device', () => {
  const report = sent({
    ...thrown(`No room called ${SECRET}`, [
      { filename: `https://host.example/invite?code=${SECRET}&a=/index.js`, lineno: 1 },
      { filename: `file:///${SECRET}.js`, function: SECRET, lineno: 1 },
      { filename: `https://${SECRET}/index-1a.js?${SECRET}`, function: 'save', vars: { SECRET } },
    ]),
    message: SECRET,
    user: { email: SECRET, ip_address: SECRET },
    request: { url: SECRET, headers: { authorization: SECRET } },
    breadcrumbs: [{ message: SECRET }],
    extra: { SECRET },
    tags: { note: SECRET, code: `12 ${SECRET} Street` },
    contexts: { device: { name: SECRET, model: 'Pixel 8' }, AxiosError: { config: SECRET } },
    debug_meta: { images: [{ type: 'sourcemap', code_file: `https://${SECRET}/index-1a.js` }] },
    addedByALaterSdk: SECRET,
  });
  assert.doesNotMatch(JSON.stringify(report), new RegExp(SECRET));
  assert.deepEqual(report.exception.values[0].stacktrace.frames, [
    { filename: 'app:///index-1a.js', function: 'save', in_app: true },
  ]);
  assert.equal(report.contexts.device.model, 'Pixel 8');
});

test("an engine's own words are kept, without what they quote", () => {
  const cases = {
    [`Cannot read properties of null (reading '${SECRET}')`]: 'Cannot read properties of null',
    [`"${SECRET}" is not a function`]: 'is not a function',
    [`Unexpected token 'S', "${SECRET}" is not valid JSON`]: '(message withheld)',
  };
  for (const [message, expected] of Object.entries(cases)) {
    assert.equal(sent(thrown(message)).exception.values[0].value, expected);
  }
});

test("a phone's frames and a refusal's code are kept", () => {
  const frames = ['app:///index.android.bundle', 'app:///main.jsbundle'].map((filename) => ({
    filename,
    lineno: 1,
    colno: 4711,
    in_app: true,
  }));
  const report = sent(thrown(SECRET, frames), { originalException: new Refusal('stale_round') });
  assert.deepEqual(report.exception.values[0].stacktrace.frames, frames);
  assert.deepEqual(report.tags, { code: 'stale_round' });
  assert.deepEqual(sent(thrown(''), { originalException: { code: SECRET } }).tags, {});
});

test('failed ops are grouped by op and code', () => {
  const tags = { op: 'photo.add', code: 'not_assigned', attempts: 0 };
  const report = sent({ message: FAILED_OP, tags });
  assert.deepEqual(report.tags, tags);
  assert.deepEqual(report.fingerprint, [FAILED_OP, 'photo.add', 'not_assigned']);
});
