import { arrangeChecklist } from '#core';
import { createChecklist, createTeam } from '../tests/support/index.js';
import { button, card, phoneOf } from './hostSteps.js';

export const outline = ({ rooms, items }) =>
  arrangeChecklist(rooms, items).map((room) => [room.name, ...room.items.map((one) => one.title)]);

export const openBuilder = async (t, world, checklist) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  await createChecklist(owner, { references: false, ...checklist });
  const phone = await phoneOf(t, world, owner);
  await card(phone.page, 'Casa Azul').click();
  await button(phone.page, 'Edit checklist').click();
  await button(phone.page, 'Add room').waitFor();
  return { owner, ...phone };
};
