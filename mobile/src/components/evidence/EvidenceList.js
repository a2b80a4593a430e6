import { condenseTimeline } from '@rental-checklist/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import ChipRow from '../common/ChipRow';
import RoomList from '../turnovers/RoomList';
import EvidenceCard from './EvidenceCard';
import EvidenceSummary from './EvidenceSummary';
import TimelineEntry from './TimelineEntry';

const timelineSection = ({ timeline }) => ({
  key: 'timeline',
  data: condenseTimeline(timeline).map((event) => ({ id: String(event.position), event })),
});

/** `verified` is the reply to Verify, once there is one. */
const EvidenceList = ({ rows, record, sections, verified }) => {
  const { t } = useTranslation();
  const [part, setPart] = useState('photos');
  const checks = useMemo(
    () => verified && new Map(verified.photos.map(({ id, status }) => [id, status])),
    [verified],
  );

  const header = (
    <View style={[layout.stack, part === 'timeline' && styles.aboveTimeline]}>
      <EvidenceSummary {...{ rows, record }} broken={verified?.sealed && !verified.intact} />
      <ChipRow
        label={t('evidence.part')}
        options={[
          { value: 'photos', label: t('evidence.photos') },
          { value: 'timeline', label: t('trail.timeline') },
        ]}
        value={part}
        onChange={setPart}
      />
    </View>
  );
  return (
    <RoomList
      header={header}
      sections={part === 'photos' ? sections : [timelineSection(record)]}
      renderEntry={({ event, ...entry }) =>
        event ? (
          <TimelineEntry event={event} items={record.items} />
        ) : (
          <EvidenceCard {...entry} turnover={record.turnover} checks={checks} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ aboveTimeline: { paddingBottom: space.gap } });

export default EvidenceList;
