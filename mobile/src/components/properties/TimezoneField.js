import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zoneLabel } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import DropdownField from '../common/DropdownField';
import TimezoneSearch from './TimezoneSearch';

// A device may name its zone by an alias that the list lacks, such as Asia/Calcutta.
const zoneOptions = (...inUse) =>
  [...new Set([...zoneNames, ...inUse])]
    .sort()
    .map((zone) => ({ value: zone, label: zoneLabel(zone) }));

/** `changeHint` shows while the zone differs from `storedZone`. */
const TimezoneField = ({ control, name, storedZone, changeHint }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [searching, setSearching] = useState(false);
  const options = useMemo(() => zoneOptions(storedZone, field.value), [storedZone, field.value]);
  const choose = (zone) => {
    field.onChange(zone);
    setSearching(false);
  };
  return (
    <>
      <DropdownField
        {...{ control, name, options }}
        label={t('properties.timezone')}
        hint={(field.value !== storedZone && changeHint) || t('properties.timezoneHint')}
      />
      <ActionButton
        small
        variant="outline"
        icon="search-outline"
        title={t('properties.searchZones')}
        onPress={() => setSearching(true)}
      />
      {searching && <TimezoneSearch onChoose={choose} onClose={() => setSearching(false)} />}
    </>
  );
};

export default TimezoneField;
