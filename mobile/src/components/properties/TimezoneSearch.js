import zones from '@vvo/tzdb/raw-time-zones.json';
import { matchSorter, rankings } from 'match-sorter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { zoneLabel } from '../../utils/dates';
import AppText from '../common/AppText';
import LinkCard from '../common/LinkCard';
import Sheet from '../common/Sheet';
import SearchBox from './SearchBox';

const MOST_SHOWN = 30;

const KEYS = [
  'mainCities',
  'countryName',
  ({ name, group }) => [name, ...group].flatMap((zone) => zoneLabel(zone).split('/')),
  ({ name }) => zoneLabel(name),
  'alternativeName',
];

const findZones = (search) =>
  matchSorter(zones, search, { keys: KEYS, threshold: rankings.CONTAINS }).slice(0, MOST_SHOWN);

/** Finds a zone by its name, its country or one of its large cities. */
const TimezoneSearch = ({ onChoose, onClose }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const found = search ? findZones(search) : [];
  return (
    <Sheet title={t('properties.timezone')} onClose={onClose}>
      <SearchBox autoFocus label={t('properties.zonePlace')} value={typed} onChange={setTyped} />
      <View style={[layout.stack, styles.results]}>
        {found.map(({ name, countryName, mainCities }) => (
          <LinkCard
            key={name}
            title={zoneLabel(name)}
            detail={`${countryName} · ${mainCities.join(', ')}`}
            onPress={() => onChoose(name)}
          />
        ))}
        {found.length === 0 && <AppText variant="meta">{t('properties.zonePlaceHint')}</AppText>}
      </View>
    </Sheet>
  );
};

// Tall from the start, or the box would move with each letter.
const styles = StyleSheet.create({ results: { minHeight: 720 } });

export default TimezoneSearch;
