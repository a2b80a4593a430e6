import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  approvedTurnover,
  createChecklist,
  createTeam,
  startTestServer,
} from '../../../tests/support/index.js';
import { filesOf, reportPages } from './support.js';

for (const publicUrl of ['https://stays.example.com/cleaning', undefined]) {
  test(`an export names its issuer and the key at ${publicUrl ?? 'the address asked'}`, async (t) => {
    const server = await startTestServer({ publicUrl });
    t.after(() => server.close());
    const team = await createTeam(server, { name: 'Sea & $t(title)' });
    const turnover = await approvedTurnover(team, await createChecklist(team.owner));
    const issuer = 'Sea & $t(title), with Rental Checklist';

    const readme = String((await filesOf(team.owner, turnover)).get('README.txt'));
    const keyUrl = `${publicUrl ?? server.url}/evidence-key`;
    assert.ok(readme.includes(`Issued by: ${issuer}\nPublic key: ${keyUrl}\n`), readme);

    const pages = await reportPages(server, turnover);
    for (const { text } of pages) assert.ok(text.includes(issuer));
    assert.match(pages[0].text, /Public key https:\S+\/evidence-key/);
    assert.doesNotMatch(pages[0].text, /circumstances/);
    assert.match(pages.at(-1).text, /circumstances/);
  });
}
