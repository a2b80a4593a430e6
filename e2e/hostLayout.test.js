import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { flagIssueIdFor } from '#core';
import {
  createChecklist,
  createTeam,
  runTurnover,
  scheduleTurnover,
} from '../tests/support/index.js';
import { button, card, dropdown, phoneOf, roomPhoto, tab, text } from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const NAME = 'Ferienwohnung Donaudampfschifffahrtsgesellschaftskapitänswitwe am See';
const ROOM = 'Gästebadezimmer im Dachgeschoss';
const ITEM = 'Handtuchwärmerhalterungsschrauben nachgezogen und poliert';

test('long names in German fit the host’s screens at 320 px', async (t) => {
  const accounts = {
    cleaner: { displayName: 'Łucja Schmidt-Großmann von Hohenzollern-Sigmaringen' },
  };
  const team = await createTeam(world.server, { accounts });
  const { owner, cleaner } = team;
  const photoFor = (_, index) => roomPhoto(index);
  const rooms = { [ROOM]: [ITEM, 'Spiegel'], Küche: [] };
  const checklist = await createChecklist(owner, { name: NAME, rooms, photoFor });
  const turnover = await runTurnover(cleaner, await scheduleTurnover(team, checklist), {
    photoFor,
  });
  const [{ id }] = turnover.items;
  const oldId = randomUUID();
  await owner.performAll([
    ['turnoverItem.review', { id, verdict: 'flagged', note: 'Locker' }],
    ['issue.save', { id: flagIssueIdFor(id), assigneeId: cleaner.memberId }],
    ['property.save', { id: oldId, name: NAME, timezone: 'UTC' }],
    ['property.delete', { id: oldId }],
  ]);

  const { page } = await phoneOf(t, world, owner, { viewport: { width: 320, height: 640 } });
  await tab(page, 'Settings').click();
  await dropdown(page, 'Language').selectOption('Deutsch');
  const look = async (name, landmark) => {
    await landmark.waitFor();
    await checkScreen(page, `narrow-${name}`);
  };

  await tab(page, 'Mängel').click();
  await look('issues', card(page, ITEM));
  await card(page, ITEM).click();
  await look('issue', button(page, 'Reinigung öffnen'));
  await page.goBack();
  await tab(page, 'Objekte').click();
  await look('home', card(page, '1 offener Mangel'));
  await button(page, 'Gelöschte Objekte').click();
  await look('deleted', button(page, 'Wiederherstellen'));
  await page.goBack();
  await card(page, '1 offener Mangel').click();
  await look('turnovers', button(page, 'Neu zuweisen oder absagen'));
  await button(page, 'Reinigung starten').click();
  await look('plan', text(page, 'Fällig am'));
  await page.goBack();
  await tab(page, 'Checkliste').click();
  await look('checklist', card(page, 'Spiegel'));
  await button(page, 'Checkliste bearbeiten').click();
  await look('builder', button(page, 'Punkt hinzufügen'));
  await button(page, `Optionen für ${ROOM}`).click();
  await look('options', button(page, 'Nach oben'));
  await button(page, 'Schließen').click();
  await button(page, 'Punkt hinzufügen').click();
  await look('item', text(page, 'Vorlagenfoto'));
});
