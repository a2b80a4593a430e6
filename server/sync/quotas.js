import { LIMITS } from '#core';

// However full its timeline, a turnover still takes photos and can be brought to an end.
const ALWAYS_LOGGED = ['photo', 'photo_lost', 'opened', 'submitted', 'approved', 'cancelled'];

const { turnoverNoteCharacters, photosPerSubject, checklistRowsEver } = LIMITS;

/**
 * What ops cannot pile up, by table. An op that raises a count past `max` is refused with `code`.
 * Nothing else is, so data that is past a limit keeps working.
 * - `per`: the columns that the counted rows share. The first has an index
 * - `only`: the values of the rows that count
 * - `lengthOf`: counts this column's characters, not rows
 * - `by`: names a person, who may take up half, so that nobody can use up the others' room
 * - `spares(row)`: the row counts, but is never refused
 */
export const QUOTAS = {
  members: [
    {
      code: 'too_many_workspaces',
      max: LIMITS.workspacesPerAccount,
      per: ['userId'],
      only: { state: 'active' },
    },
    {
      code: 'too_many_invites',
      max: LIMITS.pendingInvites,
      per: ['workspaceId'],
      only: { state: 'invited' },
    },
    { code: 'team_full', max: LIMITS.members, per: ['workspaceId'], only: { state: 'active' } },
    { code: 'team_full', max: LIMITS.membersEver, per: ['workspaceId'] },
  ],
  properties: [
    {
      code: 'too_many_properties',
      max: LIMITS.properties,
      per: ['workspaceId'],
      only: { purgedAt: null },
    },
  ],
  rooms: [
    {
      code: 'too_many_rooms',
      max: LIMITS.checklistRooms,
      per: ['propertyId'],
      only: { archived: false },
    },
    { code: 'property_full', max: checklistRowsEver, per: ['propertyId'] },
  ],
  items: [{ code: 'property_full', max: checklistRowsEver, per: ['propertyId'] }],
  turnovers: [
    {
      code: 'too_many_planned',
      max: LIMITS.plannedTurnovers,
      per: ['propertyId'],
      only: { state: 'scheduled', cancelledAt: null },
    },
    { code: 'property_full', max: LIMITS.turnoversEver, per: ['propertyId'] },
  ],
  photos: [
    { max: LIMITS.turnoverPhotos, per: ['turnoverId'] },
    { max: photosPerSubject, per: ['turnoverId', 'turnoverItemId'] },
    { max: photosPerSubject, per: ['itemId'] },
    { max: photosPerSubject, per: ['issueId'] },
  ].map((quota) => ({ code: 'photos_full', by: 'takenBy', ...quota })),
  issues: [
    { code: 'too_many_issues', max: LIMITS.propertyIssues, per: ['propertyId'] },
    { code: 'too_many_issues', max: LIMITS.turnoverIssues, per: ['turnoverId'] },
    { code: 'notes_full', max: turnoverNoteCharacters, per: ['turnoverId'], lengthOf: 'note' },
  ].map((quota) => ({ by: 'createdBy', ...quota })),
  events: [
    {
      code: 'timeline_full',
      max: LIMITS.turnoverEvents,
      spares: ({ type }) => ALWAYS_LOGGED.includes(type),
    },
    { code: 'notes_full', max: turnoverNoteCharacters, lengthOf: 'note' },
  ].map((quota) => ({ per: ['turnoverId'], by: 'actorId', ...quota })),
  links: [
    { code: 'too_many_links', max: LIMITS.turnoverLinks, per: ['turnoverId'] },
    { code: 'too_many_links', max: LIMITS.linksEver, per: ['workspaceId'] },
  ],
};
