import sharp from 'sharp';
import { createChecklist, createTeam, scheduleTurnover } from '../tests/support/index.js';
import { button, roomPhoto } from './hostSteps.js';
import { signIn } from './support/index.js';

// The shutter takes a tap within 400 ms of the last for a double tap.
const AIMING_MS = 450;

export const ADDRESS_NOTE = 'Rua do Sol 12, second floor. Key box code 4821.';

export const FLAT = {
  Bathroom: [
    { title: 'Towels folded', instruction: 'Two large and two small, folded in thirds.' },
    'Mirror clean',
    { title: 'Soap refilled', photoRequired: false },
  ],
  Kitchen: ['Sink clean', 'Oven empty'],
};

export const itemCard = (page, title) => page.getByRole('group', { name: title, exact: true });
export const shutter = (page, label = 'Take photo') => button(page, label);
export const aimingAt = (page, title) => page.getByRole('heading', { name: title, exact: true });

/** Rooms of ten items each, titled "Item 1" and so on. */
export const roomsOf = (count) =>
  Object.fromEntries(
    Array.from({ length: Math.ceil(count / 10) }, (_, room) => [
      `Room ${room + 1}`,
      Array.from(
        { length: Math.min(10, count - room * 10) },
        (_, i) => `Item ${room * 10 + i + 1}`,
      ),
    ]),
  );

/** A team with one scheduled turnover. `rooms` and `photoFor` are `createChecklist`'s, the rest the turnover's. */
export const planTurnover = async (
  server,
  { rooms, photoFor = (item, at) => roomPhoto(at), ...plan },
) => {
  const team = await createTeam(server);
  const checklist = await createChecklist(team.owner, { rooms, photoFor });
  await team.owner.perform('property.save', {
    id: checklist.propertyId,
    addressNote: ADDRESS_NOTE,
  });
  return { ...team, turnover: await scheduleTurnover(team, checklist, plan) };
};

/** Signs the cleaner in and opens the turnover from the home screen. */
export const openRun = async (page, cleaner) => {
  await signIn(page, cleaner);
  await page
    .getByRole('button')
    .filter({ hasText: /Casa Azul/ })
    .first()
    .click();
  await page.getByRole('progressbar', { name: /\d+ of \d+ done/ }).waitFor();
};

export const phoneFor = async (t, world, options) => {
  const phone = await world.newPhone(options);
  t.after(() => phone.context.close());
  return phone;
};

/** Plans a turnover and opens it on the cleaner's phone, which closes with the test. */
export const startRun = async (t, world, { rooms = FLAT, photoFor, ...phoneOptions } = {}) => {
  const story = await planTurnover(world.server, { rooms, photoFor });
  const phone = await phoneFor(t, world, phoneOptions);
  await openRun(phone.page, story.cleaner);
  return { ...story, ...phone };
};

export const stateOf = ({ turnovers }) => turnovers[0].state;

export const shoot = async (page, title, shutterLabel) => {
  await aimingAt(page, title).waitFor();
  await page.waitForTimeout(AIMING_MS);
  await shutter(page, shutterLabel).click();
};

export const finish = async (page) => {
  await button(page, 'Finish').click();
  await button(page, 'Finish and send').click();
};

export const reloadInGerman = async (page) => {
  await page.addInitScript(() => {
    Object.defineProperties(navigator, { language: { value: 'de' }, languages: { value: ['de'] } });
  });
  await page.reload();
};

/** The size of each turnover photo that has arrived, such as "1600×1200". */
export const sizesOfResults = ({ photos }) =>
  photos
    .filter((photo) => photo.turnoverId && photo.uploadedAt)
    .map(({ width, height }) => `${width}×${height}`);

export const isBlank = async (jpeg) => {
  const [brightness] = await sharp(jpeg).resize(1, 1).greyscale().raw().toBuffer();
  return brightness < 5 || brightness > 250;
};
