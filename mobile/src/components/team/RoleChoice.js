import { INVITABLE_ROLES } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import Dropdown from '../common/Dropdown';

const RoleChoice = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Dropdown
      label={t('team.role')}
      hint={t(`team.about.${value}`)}
      options={INVITABLE_ROLES.map((role) => ({ value: role, label: t(`common.role.${role}`) }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default RoleChoice;
