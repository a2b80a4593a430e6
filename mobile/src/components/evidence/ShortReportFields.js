import { fields, fromWallClock } from '@rental-checklist/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { layout } from '../../theme';
import { addDays, dayOf } from '../../utils/wallClock';
import ActionButton from '../common/ActionButton';
import ChipRow from '../common/ChipRow';
import DateTimeInput from '../common/DateTimeInput';
import FieldFrame from '../common/FieldFrame';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

// A check-in is '' when there is none, and null while it is half typed. No rooms means all.
export const SHORT_REPORT_FORM = {
  schema: z.object({
    reservation: fields.statement,
    checkIn: z.literal('', 'time_format').or(fields.time),
    rooms: z.array(z.string()),
  }),
  defaultValues: { reservation: '', checkIn: '', rooms: [] },
};

const USUAL_CHECK_IN = '15:00';

const likelyCheckIn = ({ submittedAt, dueAt, timezone }) => {
  const ready = submittedAt ?? dueAt;
  const on = (days) =>
    fromWallClock(`${addDays(dayOf(ready, timezone), days)}T${USUAL_CHECK_IN}`, timezone);
  return on(0) >= ready ? on(0) : on(1);
};

const CheckInField = ({ control, turnover }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'checkIn' });
  if (field.value === '') {
    return (
      <ActionButton
        small
        variant="grey"
        icon="time-outline"
        title={t('evidence.short.addCheckIn')}
        onPress={() => field.onChange(likelyCheckIn(turnover))}
      />
    );
  }
  const label = t('evidence.short.checkIn');
  const hint = t('trail.timesIn', turnover);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <DateTimeInput
            label={label}
            timeZone={turnover.timezone}
            value={field.value}
            onChange={field.onChange}
          />
        </View>
        <IconButton
          icon="close"
          label={t('evidence.short.removeCheckIn')}
          onPress={() => field.onChange('')}
        />
      </View>
    </FieldFrame>
  );
};

const RoomsField = ({ control, rooms }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'rooms' });
  const toggled = (id) =>
    field.value.includes(id) ? field.value.filter((other) => other !== id) : [...field.value, id];
  const label = t('evidence.short.rooms');
  return (
    <FieldFrame label={label}>
      <ChipRow
        many
        label={label}
        options={[
          { value: null, label: t('evidence.short.allRooms') },
          ...rooms.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={field.value.length > 0 ? field.value : [null]}
        onChange={(id) => field.onChange(id ? toggled(id) : [])}
      />
    </FieldFrame>
  );
};

/** What the sender may choose and add for the short report. None of it is needed. */
const ShortReportFields = ({ control, evidence: { rooms, turnover } }) => {
  const { t } = useTranslation();
  return (
    <>
      {rooms.length > 1 && <RoomsField {...{ control, rooms }} />}
      <TextField
        control={control}
        name="reservation"
        label={t('evidence.short.reservation')}
        hint={t('evidence.short.statement')}
        autoCorrect={false}
      />
      <CheckInField {...{ control, turnover }} />
    </>
  );
};

export default ShortReportFields;
