import { useNavigation } from '@react-navigation/native';
import { fields, knownZone, LIMITS } from '@rental-checklist/core';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { getCalendars } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newId, perform } from '../../store/actions';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import { confirm } from '../common/confirm';
import DropdownField from '../common/DropdownField';
import { changedValues, useCheckedForm, useDiscardGuard } from '../common/forms';
import Page from '../common/Page';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';

// The zone that a property has may be newer than this device, and stays valid.
const schemaFor = (original) =>
  z.object({
    name: fields.name,
    addressNote: fields.addressNote,
    timezone: z
      .string()
      .refine((zone) => zone === original.timezone || knownZone(zone), 'timezone_unknown'),
  });

// A device may name its zone by an alias that the list lacks, such as Asia/Calcutta.
const zoneOptions = (current) =>
  [...new Set([...zoneNames, current])]
    .sort()
    .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

const PropertyForm = ({ property, beingCleaned }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [original] = useState(() => ({
    name: property?.name ?? '',
    addressNote: property?.addressNote ?? null,
    timezone: property?.timezone ?? getCalendars()[0].timeZone ?? 'UTC',
  }));
  const zones = useMemo(() => zoneOptions(original.timezone), [original]);
  const schema = useMemo(() => schemaFor(original), [original]);

  const save = async (values) => {
    const id = property?.id ?? newId();
    await perform('property.save', {
      id,
      ...(property ? changedValues(values, original) : values),
    });
    allowLeaving();
    if (property) navigation.goBack();
    else navigation.replace('Property', { propertyId: id });
  };
  const form = useCheckedForm({ schema, defaultValues: original, onSubmit: save });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const remove = async () => {
    const agreed = await confirm({
      title: t('properties.deleteTitle', { name: property.name }),
      message: t('properties.deleteHint', LIMITS),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await perform('property.delete', { id: property.id });
    allowLeaving();
    navigation.popToTop();
  };

  return (
    <Page footer={<SubmitButton form={form} title={t('common.save')} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('properties.name')}
        autoFocus={!property}
        onSubmitEditing={form.submit}
      />
      <TextField
        control={form.control}
        name="addressNote"
        label={t('properties.addressNote')}
        hint={t('properties.addressNoteHint')}
        multiline
      />
      <DropdownField
        control={form.control}
        name="timezone"
        label={t('properties.timezone')}
        hint={t('properties.timezoneHint')}
        options={zones}
      />
      {property && (
        <ActionButton
          variant="dangerText"
          icon="trash-outline"
          title={t('properties.delete')}
          disabled={beingCleaned}
          onPress={remove}
        />
      )}
      {beingCleaned && (
        <AppText variant="meta" style={layout.centred}>
          {t('properties.deleteBlocked')}
        </AppText>
      )}
    </Page>
  );
};

export default PropertyForm;
