import { issuesIntro } from '@rental-checklist/core';

/** All the photos of core's `describeEvidence`, as `RoomList` sections. */
export const photoSections = (evidence, trail) => {
  const { rooms, issues, later } = evidence;
  const { t } = trail;
  const entries = (kind, things) => things.map((thing) => ({ id: thing.id, [kind]: thing }));
  return [
    ...rooms.map(({ id, name, items }) => ({ key: id, name, data: entries('item', items) })),
    {
      key: 'issues',
      name: t('trail.issues.title'),
      detail: issuesIntro(evidence, trail),
      data: entries('issue', issues),
    },
    {
      key: 'later',
      name: t('trail.later.title'),
      detail: t('trail.later.body'),
      data: entries('issue', later),
    },
  ].filter(({ data }) => data.length > 0);
};

export const timelineSections = ({ timeline }) => [
  { key: 'timeline', data: timeline.map((event) => ({ id: String(event.position), event })) },
];
