import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { issueResetCode } from '../server/auth/resetCodes.js';
import { createChecklist, createTeam, signIn as signInByApi } from '../tests/support/index.js';
import {
  button,
  card,
  dropdown,
  field,
  goBack,
  onServer,
  phoneOf,
  tab,
  text,
} from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

test('acceptance check 11: Portuguese from the device, German at once from Settings', async (t) => {
  const { owner } = await createTeam(world.server);
  const { propertyId } = await createChecklist(owner, { references: false });
  await owner.perform('issue.save', { id: randomUUID(), propertyId, title: 'Tap drips' });
  const viewport = { width: 320, height: 640 };
  const { page, context } = await world.newPhone({ locale: 'pt-BR', viewport });
  t.after(() => context.close());
  await page.goto('/');
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Senha').fill('not the password');
  await button(page, 'Entrar').click();
  await text(page, 'E-mail ou senha incorretos.').waitFor();
  await checkScreen(page, 'sign-in-pt');
  await field(page, 'Senha').fill(owner.password);
  await button(page, 'Entrar').click();

  await tab(page, 'Problemas').click();
  await card(page, 'Tap drips')
    .getByText(/\d+ de .* de \d{4}/)
    .waitFor();
  await tab(page, 'Ajustes').click();
  await dropdown(page, 'Idioma').selectOption('de');
  await tab(page, 'Objekte').waitFor();
  await checkScreen(page, 'settings-de');
  await tab(page, 'Mängel').click();
  await card(page, 'Tap drips')
    .getByText(/\d\d\.\d\d\.\d{4}/)
    .waitFor();
  await checkScreen(page, 'issues-de');
  await tab(page, 'Optionen').click();
  await page.reload();
  for (const name of [
    'Arbeitsbereich bearbeiten',
    'Konto löschen',
    'Passwort ändern',
    'Nicht gesendet',
  ]) {
    await card(page, name).click();
    await page.getByRole('heading', { name }).waitFor();
    await checkScreen(page, `${name.split(' ')[0]}-de`);
    await goBack(page);
  }
  await tab(page, 'Team').click();
  await card(page, 'Carla').waitFor();
  await checkScreen(page, 'team-de');
});

test('a password is changed, reset by the operator’s code, and the account deleted', async (t) => {
  const { owner, cleaner } = await createTeam(world.server);
  const { email } = cleaner;
  const { page } = await phoneOf(t, world, cleaner);
  await tab(page, 'Settings').click();
  await card(page, 'Change password').click();
  await field(page, 'Current password').fill(cleaner.password);
  await field(page, 'New password').fill('second password');
  await button(page, 'Save').click();
  await text(page, 'Password changed').waitFor();
  assert.ok((await signInByApi(world.server, { email, password: 'second password' })).token);

  await button(page, 'Sign out').click();
  await button(page, 'Forgot your password?').click();
  await field(page, 'Reset code').fill(
    await issueResetCode(world.server.app.db, email, Date.now()),
  );
  await field(page, 'E-mail').fill(email);
  await field(page, 'New password').fill('third password');
  await checkScreen(page, 'password-reset');
  await button(page, 'Reset password').click();

  await tab(page, 'Settings').click();
  await card(page, 'Delete account').click();
  await field(page, 'Password').fill('third password');
  await button(page, 'Delete account').click();
  await button(page.getByRole('dialog'), 'Delete account').click();
  await button(page, 'Sign in').waitFor();
  const nameOf = ({ members }) => members.find(({ id }) => id === cleaner.memberId).displayName;
  await onServer(owner, nameOf, '');
});

test('the owner deletes the workspace by typing its name, and restores it', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { page } = await phoneOf(t, world, owner);
  const isDeleted = ({ workspaces }) => Boolean(workspaces[0].deletedAt);
  await tab(page, 'Settings').click();
  await card(page, 'Edit workspace').click();
  const typedName = field(page, 'Type “Seaside Stays” to confirm');
  await typedName.fill('Seaside');
  await button(page, 'Delete workspace').click();
  await text(page, 'The name does not match the workspace.').waitFor();
  await typedName.fill('seaside stays');
  await button(page, 'Delete workspace').click();
  await onServer(owner, isDeleted, true);
  await button(page, 'Restore').click();
  await onServer(owner, isDeleted, false);
});

test('a name is corrected, and saving an untouched workspace name undoes nothing', async (t) => {
  const { owner, cohost } = await createTeam(world.server, { roles: ['cohost'] });
  const { page } = await phoneOf(t, world, cohost);
  await tab(page, 'Settings').click();
  await card(page, 'Edit workspace').click();
  await field(page, 'Workspace name').waitFor();
  await owner.perform('workspace.save', { name: 'Harbour Stays' });
  await page.getByText('Harbour Stays ·').waitFor({ state: 'attached' });
  await button(page, 'Save').click();
  await text(page, 'Saved').click();
  await field(page, 'Workspace name').fill('Harbour Homes');
  await goBack(page);
  await button(page, 'Cancel').click();
  await owner.perform('workspace.save', { name: 'Harbour Rooms' });
  await button(page, 'Use theirs').waitFor();
  await checkScreen(page, 'workspace-clash');
  await button(page, 'Use theirs').click();
  await goBack(page);

  await card(page, 'Change name').click();
  await field(page, 'Your name').fill('Hugo Brandão');
  await checkScreen(page, 'settings-name');
  await button(page, 'Save').click();
  await card(page, 'Hugo Brandão').waitFor();
  await text(page, 'Everything is sent').waitFor();
  const { workspaces, members } = await owner.sync();
  assert.equal(workspaces[0].name, 'Harbour Rooms');
  assert.ok(members.some(({ displayName }) => displayName === 'Hugo Brandão'));
});
