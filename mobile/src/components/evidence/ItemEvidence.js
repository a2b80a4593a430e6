import { itemWords } from '@rental-checklist/core';
import { memo } from 'react';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Remark from '../common/Remark';
import FoundPair from '../turnovers/FoundPair';
import ItemHeading from '../turnovers/ItemHeading';
import { useTrail } from '../turnovers/TrailContext';
import EvidencePhoto from './EvidencePhoto';

const looksOf = ({ status }) => ({
  naReason: { icon: 'remove-circle' },
  undone: { icon: 'ellipse-outline' },
  note: { icon: 'chatbubble-outline', tone: 'info' },
  reviewNote: { icon: 'flag', tone: status === 'flagged' ? 'error' : 'info' },
});

/** A checklist item with all its photos. Those that were replaced come last, newest first. */
const ItemEvidence = ({ item, turnover }) => {
  const trail = useTrail();
  const { title, instruction, status, outcome, result, found, further, reference, spare } = item;
  const show = (photos, size) =>
    photos
      .filter(Boolean)
      .map((photo) => <EvidencePhoto key={photo.id} {...{ photo, size, turnover }} />);

  return (
    <Card role="group" aria-label={title}>
      <ItemHeading {...{ title, instruction, status }} />
      {itemWords(item, trail).remarks.map(([kind, text]) => (
        <Remark key={kind} {...looksOf(item)[kind]} text={text} />
      ))}
      {found && <FoundPair {...{ title, found, result }} />}
      {!found && ['done', 'undone'].includes(outcome) && (
        <AppText variant="meta">{trail.t('trail.noPhoto')}</AppText>
      )}
      {show([found, result], found ? 'none' : 'large')}
      {show(further, 'large')}
      {show([reference, ...[...spare].reverse()], 'small')}
    </Card>
  );
};

export default memo(ItemEvidence);
