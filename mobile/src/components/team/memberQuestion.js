import { partsToReassign } from '@rental-checklist/core';
import { t } from 'i18next';
import { listOpenTurnovers } from '../../queries/team';
import { readOnce } from '../../store/readOnce';
import { memberName } from '../../utils/memberName';
import { confirm } from '../common/confirm';

/** Asks before a `step` makes these `changes` to a member, and says what work that would strand. */
export const confirmMemberChange = async ({ member, workspace }, step, changes) => {
  const after = { ...member, ...changes };
  const count = (await readOnce(listOpenTurnovers, workspace.id)).filter((turnover) =>
    partsToReassign(turnover, [after]).some((part) => turnover[part] === member.id),
  ).length;
  const words = {
    name: memberName(member),
    workspace: workspace.name,
    role: t(`common.role.${after.role}`),
  };
  const detail = t([`team.${step}.detail`, `team.about.${after.role}`]);
  return confirm({
    title: t(`team.${step}.question`, words),
    message: count > 0 ? `${detail}\n\n${t('team.toReassign', { count })}` : detail,
    confirmLabel: t(`team.${step}.action`),
    danger: step !== 'changeRole',
  });
};
