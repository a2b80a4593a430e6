import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  createChecklist,
  invite,
  runTurnover,
  scheduleTurnover,
  submittedTurnover,
} from '../../../tests/support/index.js';

// Fresh rows in the state that an op needs, so that only the sender decides its outcome.

export const newAddress = () => `${randomUUID()}@example.com`;

export const pendingInvite = (team) => invite(team.owner, newAddress(), 'cleaner');

export const spareChecklist = (team) => createChecklist(team.owner, { references: false });

export const scheduled = (team) => scheduleTurnover(team, team.checklist);

export const opened = async (team) => {
  const turnover = await scheduled(team);
  await team.cleaner.perform('turnover.open', { id: turnover.id, round: 1 });
  return turnover;
};

export const finished = async (team) =>
  runTurnover(team.cleaner, await scheduled(team), { submit: false, upload: false });

export const submitted = (team) => submittedTurnover(team, team.checklist);

export const flagged = async (team) => {
  const turnover = await submitted(team);
  await team.owner.perform('turnoverItem.review', { id: turnover.items[0].id, verdict: 'flagged' });
  return turnover;
};

export const raiseIssue = async (author, { propertyId }, fields) => {
  const id = randomUUID();
  await author.perform('issue.save', { id, propertyId, title: 'Dripping tap', ...fields });
  return id;
};

/** The owner's issue on a turnover: its cleaner sees it, but neither made nor holds it. */
export const turnoverIssue = async (team) => {
  const turnover = await scheduled(team);
  return raiseIssue(team.owner, turnover, { turnoverId: turnover.id });
};

export const awaitedPhoto = async (team) =>
  addPhoto(team.cleaner, { turnoverItemId: (await opened(team)).items[0].id }, { upload: false });

export const cleanersNotification = async (team) => {
  const turnover = await scheduled(team);
  const { notifications } = await team.cleaner.sync();
  return notifications.find(({ targetId }) => targetId === turnover.id);
};
