import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import ChipRow from '../common/ChipRow';
import RoomList from '../turnovers/RoomList';
import { useTrail } from '../turnovers/TrailContext';
import { photoSections, timelineSections } from './evidenceSections';
import EvidenceSummary from './EvidenceSummary';
import IssueEvidence from './IssueEvidence';
import ItemEvidence from './ItemEvidence';
import TimelineEntry from './TimelineEntry';

const SECTIONS = { photos: photoSections, timeline: timelineSections };

const EvidenceList = ({ rows, evidence }) => {
  const trail = useTrail();
  const { t } = trail;
  const { turnover } = evidence;
  const [part, setPart] = useState('photos');
  const sections = useMemo(() => SECTIONS[part](evidence, trail), [part, evidence, trail]);

  const header = (
    <View style={[layout.stack, part === 'timeline' && styles.aboveTimeline]}>
      <EvidenceSummary {...{ rows, evidence }} />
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
  const renderEntry = ({ item, issue, event }) => {
    if (item) return <ItemEvidence {...{ item, turnover }} />;
    return issue ? <IssueEvidence {...{ issue, turnover }} /> : <TimelineEntry event={event} />;
  };
  return <RoomList {...{ header, sections, renderEntry }} />;
};

const styles = StyleSheet.create({ aboveTimeline: { paddingBottom: space.gap } });

export default EvidenceList;
