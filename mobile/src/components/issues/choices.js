import { ISSUE_STATUSES, PRIORITIES } from '@rental-checklist/core';
import { t } from 'i18next';

export const priorityOptions = () =>
  PRIORITIES.map((value) => ({ value, label: t(`issues.priorities.${value}`) }));

export const statusOptions = () =>
  ISSUE_STATUSES.map((value) => ({ value, label: t(`issues.statuses.${value}`) }));

export const propertyOptions = (properties) =>
  properties.map(({ id, name }) => ({ value: id, label: name }));
