import { issueWords } from '@rental-checklist/core';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Pill from '../common/Pill';
import { useTrail } from '../turnovers/TrailContext';
import EvidencePhoto from './EvidencePhoto';
import ValueList from './ValueList';

/** An issue with its photos, or just a title over photos that came after the seal. */
const IssueEvidence = ({ issue, turnover }) => {
  const { title, status, note, facts } = issueWords(issue, useTrail());
  return (
    <Card role="group" aria-label={title}>
      <View style={layout.row}>
        <AppText variant="cardTitle" style={layout.fill}>
          {title}
        </AppText>
        {status && <Pill tone={issue.status === 'resolved' ? 'green' : 'yellow'} label={status} />}
      </View>
      {note && <AppText selectable>{note}</AppText>}
      {facts.length > 0 && <ValueList rows={facts} />}
      {issue.photos.map((photo) => (
        <EvidencePhoto key={photo.id} {...{ photo, turnover }} size="large" />
      ))}
    </Card>
  );
};

export default memo(IssueEvidence);
