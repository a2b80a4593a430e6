import { useNavigation } from '@react-navigation/native';
import { can, fields, HOUR_MS, isActive } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newId, perform } from '../../store/actions';
import { memberOptions } from '../../utils/memberName';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import { confirm } from '../common/confirm';
import DropdownField from '../common/DropdownField';
import { changedValues, useCheckedForm } from '../common/forms';
import LinkCard from '../common/LinkCard';
import Page from '../common/Page';
import SubmitButton from '../common/SubmitButton';
import DueTimeField from './DueTimeField';

const HOURS_TO_CLEAN = 4;

const schema = z.object({
  cleanerId: fields.id,
  inspectorId: fields.id.nullable(),
  dueAt: fields.time,
});

const canClean = (member) => can(member, 'clean');
const canInspect = (member) => can(member, 'review');
const isCleaner = (member) => isActive(member) && member.role === 'cleaner';

// The same people as last time, or the only cleaner there is.
const suggestPlan = (members, previous) => {
  const again = (id, eligible) => members.find((member) => member.id === id && eligible(member));
  const cleaners = members.filter(isCleaner);
  const cleaner = again(previous?.cleanerId, canClean) ?? (cleaners.length === 1 && cleaners[0]);
  return {
    cleanerId: cleaner ? cleaner.id : null,
    inspectorId: again(previous?.inspectorId, canInspect)?.id ?? null,
    dueAt: new Date((Math.round(Date.now() / HOUR_MS) + HOURS_TO_CLEAN) * HOUR_MS).toISOString(),
  };
};

/** Starts a turnover, or reassigns or cancels `turnover`. */
const PlanForm = ({ property, turnover, members, previous, itemCount }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [original] = useState(() =>
    turnover ? schema.parse(turnover) : suggestPlan(members, previous),
  );

  const start = async (values) => {
    await perform('turnover.create', { id: newId(), propertyId: property.id, ...values });
    navigation.popTo('Property', { propertyId: property.id, screen: 'PropertyTurnovers' });
  };
  const reassign = async (values) => {
    await perform('turnover.reassign', { id: turnover.id, ...changedValues(values, original) });
    navigation.goBack();
  };
  const form = useCheckedForm({
    schema,
    defaultValues: original,
    onSubmit: turnover ? reassign : start,
  });

  const cancel = async () => {
    const agreed = await confirm({
      title: t('properties.cancelTitle'),
      message: t('properties.cancelHint'),
      confirmLabel: t('properties.cancelConfirm'),
      danger: true,
    });
    if (!agreed) return;
    await perform('turnover.cancel', { id: turnover.id });
    navigation.goBack();
  };

  const action = turnover ? t('common.save') : t('common.screen.TurnoverPlan');
  return (
    <Page footer={<SubmitButton form={form} title={action} />}>
      <LinkCard
        icon="home-outline"
        title={property.name}
        detail={!turnover && t('checklist.itemCount', { count: itemCount })}
      />
      {!members.some(isCleaner) && (
        <Banner
          title={t('properties.noCleaner')}
          message={t('properties.noCleanerHint')}
          actionLabel={t('properties.inviteCleaner')}
          onAction={() => navigation.navigate('Invite')}
        />
      )}
      <DropdownField
        control={form.control}
        name="cleanerId"
        label={t('common.role.cleaner')}
        hint={turnover?.state === 'in_progress' && t('properties.begunHint')}
        options={[
          { value: null, label: t('properties.choose') },
          ...memberOptions(members, canClean, original.cleanerId),
        ]}
      />
      <DropdownField
        control={form.control}
        name="inspectorId"
        label={t('common.role.inspector')}
        hint={t('properties.inspectorHint')}
        options={[
          { value: null, label: t('properties.nobody') },
          ...memberOptions(members, canInspect, original.inspectorId),
        ]}
      />
      <DueTimeField
        control={form.control}
        name="dueAt"
        timeZone={turnover?.timezoneSnapshot ?? property.timezone}
      />
      {turnover && (
        <ActionButton
          variant="dangerText"
          icon="close-circle-outline"
          title={t('properties.cancelTurnover')}
          onPress={cancel}
        />
      )}
    </Page>
  );
};

export default PlanForm;
