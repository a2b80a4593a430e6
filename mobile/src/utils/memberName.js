import { t } from 'i18next';

export const memberName = (member) => {
  if (member?.state === 'invited') return member.email;
  return member?.state === 'active' ? member.displayName : t('common.formerMember');
};
