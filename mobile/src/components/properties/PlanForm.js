import { useNavigation } from '@react-navigation/native';
import { fields, isOpenWork, partsToReassign } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newId, perform } from '../../store/actions';
import { memberOptions } from '../../utils/memberName';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import { confirm } from '../common/confirm';
import DropdownField from '../common/DropdownField';
import { useCheckedForm } from '../common/forms';
import LinkCard from '../common/LinkCard';
import Page from '../common/Page';
import SubmitButton from '../common/SubmitButton';
import { confirmDueTime } from './confirmDueTime';
import DueTimeField from './DueTimeField';
import { canClean, canInspect, isCleaner, suggestPlan } from './suggestPlan';

const schema = z.object({
  cleanerId: fields.id,
  inspectorId: fields.id.nullable(),
  dueAt: fields.time,
});

/** Starts a turnover, or reassigns or cancels `turnover`. */
const PlanForm = ({ property, turnover, members, previous, scheduled, itemCount }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyId = property.id;
  const timeZone = turnover?.timezoneSnapshot ?? property.timezone;
  const [suggested] = useState(() =>
    suggestPlan({ members, previous, scheduled, timeZone, now: new Date().toISOString() }),
  );

  const save = async (_, changes) => {
    const { dueAt } = changes;
    const due = { propertyId, turnoverId: turnover?.id, dueAt, timeZone };
    if (dueAt && !(await confirmDueTime(due))) return;
    if (turnover) {
      await perform('turnover.reassign', { id: turnover.id, ...changes });
      navigation.goBack();
    } else {
      await perform('turnover.create', { id: newId(), propertyId, ...changes });
      navigation.popTo('Property', { propertyId, screen: 'PropertyTurnovers' });
    }
  };
  const form = useCheckedForm({
    schema,
    stored: turnover,
    defaultValues: suggested,
    onSubmit: save,
  });

  const vacant = turnover ? partsToReassign({ ...turnover, ...form.watch() }, members) : [];
  const hintFor = (part, usual) => (vacant.includes(part) ? t('properties.vacantHint') : usual);
  const optionsFor = (part, eligible) =>
    memberOptions(members, eligible, (turnover ?? suggested)[part]);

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

  const closed = Boolean(turnover) && !isOpenWork(turnover);
  const action = turnover ? t('common.save') : t('common.screen.TurnoverPlan');
  return (
    <Page footer={<SubmitButton form={form} title={action} disabled={closed} />}>
      <LinkCard
        icon="home-outline"
        title={property.name}
        detail={!turnover && t('checklist.itemCount', { count: itemCount })}
      />
      {closed && <Banner tone="warning" title={t('properties.planClosed')} />}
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
        hint={hintFor('cleanerId', turnover?.state === 'in_progress' && t('properties.begunHint'))}
        options={[
          { value: null, label: t('properties.choose') },
          ...optionsFor('cleanerId', canClean),
        ]}
      />
      <DropdownField
        control={form.control}
        name="inspectorId"
        label={t('common.role.inspector')}
        hint={hintFor('inspectorId', t('properties.inspectorHint'))}
        options={[
          { value: null, label: t('properties.nobody') },
          ...optionsFor('inspectorId', canInspect),
        ]}
      />
      <DueTimeField control={form.control} name="dueAt" timeZone={timeZone} />
      {turnover && !closed && (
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
