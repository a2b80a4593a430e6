import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  approvedTurnover,
  makeLink,
  preparePhoto,
} from '../../../tests/support/index.js';
import {
  awaitedPhoto,
  finished,
  flagged,
  opened,
  raiseIssue,
  scheduled,
  submitted,
  turnoverIssue,
} from './opTargets.js';
import { HOSTS_ONLY, ITS_CLEANER, ITS_REVIEWERS, outcomes } from './outcomes.js';
import { HOSTS } from './people.js';

const foreign = { id: 'not_found' };
const FOREIGN_ASSIGNEES = { cleanerId: 'invalid_assignee', inspectorId: 'invalid_assignee' };
const ASSIGNED = [...HOSTS, 'cleaner', 'inspector'];
const ISSUE_EDITORS = outcomes([...HOSTS, 'inspector'], 'forbidden');

const transition = (op, make, allowed) => ({
  op,
  payload: async (team) => ({ id: (await make(team)).id, round: 1 }),
  outcomes: allowed,
  foreign,
});

const onItem = (op, make, fields, allowed) => ({
  op,
  payload: async (team) => ({ id: (await make(team)).items[0].id, ...fields }),
  outcomes: allowed,
  foreign,
});

const photoOf = (parent, parentId, allowed, purpose) => ({
  op: 'photo.add',
  of: purpose ?? `by ${parent}`,
  payload: async (team) =>
    (await preparePhoto(team.owner, { [parent]: await parentId(team), purpose })).payload,
  outcomes: allowed,
  foreign: { id: 'id_taken', [parent]: 'not_found' },
});

const newIssue = (of, linkOf, allowed, foreignLink) => ({
  op: 'issue.save',
  of,
  async payload(team) {
    const turnover = await scheduled(team);
    return {
      id: randomUUID(),
      propertyId: turnover.propertyId,
      title: 'Crack',
      ...linkOf(turnover),
    };
  },
  outcomes: allowed,
  foreign: { id: 'id_taken', propertyId: 'not_found', ...foreignLink },
});

// To the server another workspace's issue is a new one, which lacks its property.
const editIssue = (of, make, allowed, foreignFields) => ({
  op: 'issue.save',
  of,
  payload: async (team) => ({ status: 'resolved', ...(await make(team)) }),
  outcomes: allowed,
  foreign: { id: 'invalid_input', ...foreignFields },
});

/** The ops on turnovers, photos and issues. See outcomes.js for a row's fields. */
export const WORK_OPS = [
  {
    op: 'turnover.create',
    payload: ({ owner, cleaner, inspector, checklist }) => ({
      id: randomUUID(),
      propertyId: checklist.propertyId,
      cleanerId: cleaner.memberId,
      inspectorId: inspector.memberId,
      dueAt: owner.time(),
    }),
    outcomes: HOSTS_ONLY,
    foreign: { id: 'id_taken', propertyId: 'not_found', ...FOREIGN_ASSIGNEES },
  },
  {
    op: 'turnover.reassign',
    payload: async (team) => ({
      id: (await scheduled(team)).id,
      cleanerId: team.cohost.memberId,
      inspectorId: team.owner.memberId,
    }),
    outcomes: HOSTS_ONLY,
    foreign: { ...foreign, ...FOREIGN_ASSIGNEES },
  },
  {
    op: 'turnover.cancel',
    payload: async (team) => ({ id: (await scheduled(team)).id }),
    outcomes: HOSTS_ONLY,
    foreign,
  },

  transition('turnover.open', scheduled, ITS_CLEANER),
  onItem('turnoverItem.skip', opened, { naReason: 'No towels' }, ITS_CLEANER),
  {
    op: 'turnoverItem.complete',
    async payload(team) {
      const { id, payload } = await awaitedPhoto(team);
      return { id: payload.turnoverItemId, photoId: id };
    },
    outcomes: ITS_CLEANER,
    foreign: { ...foreign, photoId: 'photo_unknown' },
  },
  onItem('turnoverItem.undo', opened, {}, ITS_CLEANER),
  onItem('turnoverItem.annotate', opened, { note: 'Frayed' }, ITS_CLEANER),
  transition('turnover.submit', finished, ITS_CLEANER),

  onItem('turnoverItem.review', submitted, { verdict: 'flagged' }, ITS_REVIEWERS),
  transition('turnover.requestFixes', flagged, ITS_REVIEWERS),
  transition('turnover.approve', submitted, ITS_REVIEWERS),

  ...['result', 'found', 'extra'].map((purpose) =>
    photoOf(
      'turnoverItemId',
      async (team) => (await opened(team)).items[0].id,
      ITS_CLEANER,
      purpose,
    ),
  ),
  {
    op: 'photo.copyAsReference',
    payload: async (team) => ({
      id: randomUUID(),
      photoId: (await approvedTurnover(team, team.checklist)).photos[0].id,
    }),
    outcomes: HOSTS_ONLY,
    foreign: { id: 'id_taken', photoId: 'not_found' },
  },
  photoOf('itemId', ({ checklist }) => checklist.items[0].id, HOSTS_ONLY),
  photoOf('issueId', turnoverIssue, ISSUE_EDITORS),
  {
    op: 'photo.reportLost',
    of: "the cleaner's",
    payload: async (team) => ({ id: (await awaitedPhoto(team)).id }),
    outcomes: outcomes(['cleaner'], 'forbidden'),
    foreign,
  },

  {
    op: 'link.create',
    payload: async (team) => ({
      id: randomUUID(),
      turnoverId: (await approvedTurnover(team, team.checklist)).id,
    }),
    outcomes: HOSTS_ONLY,
    foreign: { id: 'id_taken', turnoverId: 'not_found' },
  },
  {
    op: 'link.revoke',
    payload: async (team) => ({
      id: (await makeLink(team.owner, await approvedTurnover(team, team.checklist))).id,
    }),
    outcomes: HOSTS_ONLY,
    foreign,
  },

  newIssue('new at a property', () => ({}), outcomes(ASSIGNED, 'forbidden')),
  newIssue(
    'new on a turnover',
    ({ id }) => ({ turnoverId: id }),
    outcomes(ASSIGNED, 'not_assigned'),
    {
      turnoverId: 'not_found',
    },
  ),
  newIssue(
    'new on an item',
    ({ items }) => ({ turnoverItemId: items[0].id }),
    outcomes(ASSIGNED, 'not_assigned'),
    { turnoverItemId: 'not_found' },
  ),
  editIssue(
    "a host's on a turnover",
    async (team) => {
      const id = await turnoverIssue(team);
      return {
        id,
        photoIds: [(await addPhoto(team.owner, { issueId: id }, { upload: false })).id],
      };
    },
    ISSUE_EDITORS,
    { photoIds: 'photo_unknown' },
  ),
  editIssue(
    'made by the cleaner and held by the other inspector',
    async (team) => {
      const id = await raiseIssue(team.cleaner, await scheduled(team));
      await team.owner.perform('issue.save', { id, assigneeId: team.otherInspector.memberId });
      return { id };
    },
    outcomes([...HOSTS, 'cleaner', 'otherInspector'], 'forbidden'),
  ),
  editIssue(
    "assigning the cleaner's to a colleague",
    async (team) => {
      const turnover = await scheduled(team);
      const id = await raiseIssue(team.cleaner, turnover, { turnoverId: turnover.id });
      return { id, assigneeId: team.otherCleaner.memberId };
    },
    ISSUE_EDITORS,
    { assigneeId: 'invalid_assignee' },
  ),
];
