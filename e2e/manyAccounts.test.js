import { after, before, test } from 'node:test';
import { createTeam } from '../tests/support/index.js';
import { button, card, field, onServer, tab, text } from './hostSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

const RELOAD = 'To add another account to this browser, reload the page and then sign in.';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const addProperty = async (page, name) => {
  await button(page, 'Add property').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await button(page, 'Edit checklist').waitFor();
  await page.goBack();
};

const signOut = async (page) => {
  await tab(page, 'Settings').click();
  await text(page, 'Everything is sent').waitFor();
  await button(page, 'Sign out').click();
};

test('a browser takes a sixth account after a reload, and the first keeps its data', async (t) => {
  const owners = [];
  while (owners.length < 7) owners.push((await createTeam(world.server, { roles: [] })).owner);
  const { page, context } = await world.newPhone();
  t.after(() => context.close());
  const workAs = async (owner) => {
    await signIn(page, owner);
    await addProperty(page, owner.email);
    await onServer(owner, ({ properties }) => properties.length, 1);
    await button(page, 'Add property').waitFor();
    await signOut(page);
  };
  for (const owner of owners.slice(0, 5)) await workAs(owner);

  await field(page, 'E-mail').fill(owners[5].email);
  await page.getByLabel('Password', { exact: true }).fill(owners[5].password);
  await button(page, 'Sign in').click();
  await text(page, RELOAD).waitFor();
  await checkScreen(page, 'sixth-account');
  await page.reload();
  for (const owner of owners.slice(5)) await workAs(owner);

  // With no pull, what shows can only come from the browser's own database.
  world.server.faults.fail(503, { path: '/sync/pull' });
  t.after(world.server.faults.clear);
  await signIn(page, owners[0]);
  await card(page, owners[0].email).waitFor();
});
