import { useNavigation } from '@react-navigation/native';
import { fields, knownZone, LIMITS } from '@rental-checklist/core';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newId, perform } from '../../store/actions';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import { confirm } from '../common/confirm';
import { useCheckedForm, useDiscardGuard } from '../common/forms';
import Page from '../common/Page';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import TimezoneField from './TimezoneField';

// The zone that a property has may be newer than this device, and stays valid.
const schemaFor = (storedZone) =>
  z.object({
    name: fields.name,
    address: fields.address,
    addressNote: fields.addressNote,
    timezone: z
      .string()
      .refine((zone) => zone === storedZone || knownZone(zone), 'timezone_unknown'),
  });

const blankProperty = () => ({
  name: '',
  address: null,
  addressNote: null,
  timezone: getCalendars()[0].timeZone ?? 'UTC',
});

/** A turnover that has `begun` keeps the property from being deleted. */
const PropertyForm = ({ property, hasScheduled, begun }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blank = useMemo(() => blankProperty(), []);
  const { timezone } = property ?? blank;
  const schema = useMemo(() => schemaFor(timezone), [timezone]);

  const save = async (_, changes) => {
    const id = property?.id ?? newId();
    await perform('property.save', { id, ...changes });
    allowLeaving();
    if (property) navigation.goBack();
    else navigation.replace('Property', { propertyId: id });
  };
  const form = useCheckedForm({ schema, stored: property, defaultValues: blank, onSubmit: save });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const remove = async () => {
    const withdrawal = hasScheduled ? ` ${t('properties.deleteWithdraws')}` : '';
    const agreed = await confirm({
      title: t('properties.deleteTitle', { name: property.name }),
      message: t('properties.deleteHint', LIMITS) + withdrawal,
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
      {property?.deletedAt && <Banner tone="warning" title={t('properties.deleted')} />}
      <TextField
        control={form.control}
        name="name"
        label={t('properties.name')}
        autoFocus={!property}
        onSubmitEditing={form.submit}
      />
      <TextField
        control={form.control}
        name="address"
        label={t('properties.address')}
        hint={t('properties.addressHint')}
        onSubmitEditing={form.submit}
      />
      <TextField
        control={form.control}
        name="addressNote"
        label={t('properties.addressNote')}
        hint={t('properties.addressNoteHint')}
        multiline
      />
      <TimezoneField
        control={form.control}
        name="timezone"
        storedZone={timezone}
        changeHint={hasScheduled && t('properties.timezoneChangeHint')}
      />
      {property && !property.deletedAt && (
        <ActionButton
          variant="dangerText"
          icon="trash-outline"
          title={t('properties.delete')}
          disabled={Boolean(begun)}
          onPress={remove}
        />
      )}
      {begun && (
        <AppText variant="meta" style={layout.centred}>
          {t('properties.deleteBlocked', {
            time: formatDateTime(begun.dueAt, begun.timezoneSnapshot),
            state: t(`common.state.${begun.state}`),
          })}
        </AppText>
      )}
    </Page>
  );
};

export default PropertyForm;
