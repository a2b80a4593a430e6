import { t } from 'i18next';

export const memberName = (member) => {
  if (member?.state === 'invited') return member.email;
  return member?.state === 'active' ? member.displayName : t('common.formerMember');
};

/** Dropdown options of those who are `eligible`. Whoever holds the job stays, to be replaced. */
export const memberOptions = (members, eligible, holderId) =>
  members
    .filter((member) => eligible(member) || member.id === holderId)
    .map((member) => ({
      value: member.id,
      label: `${memberName(member)} · ${t(`common.role.${member.role}`)}`,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
