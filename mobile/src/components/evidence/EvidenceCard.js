import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Remark from '../common/Remark';
import ItemHeading from '../turnovers/ItemHeading';
import EvidencePhoto from './EvidencePhoto';

const ItemResult = ({ item }) => {
  const { t } = useTranslation();
  const { title, instruction, status, photoId, naReason } = item;
  // A redone item keeps the note on its earlier photo, which belongs in the timeline, not here.
  const reviewNote = item.reviewerId && item.reviewNote;
  return (
    <>
      <ItemHeading {...{ title, instruction, status }} />
      {naReason && <Remark icon="remove-circle" text={t('trail.naReason', { reason: naReason })} />}
      {!naReason && !photoId && <AppText variant="meta">{t('trail.noPhoto')}</AppText>}
      {reviewNote && (
        <Remark
          tone={status === 'flagged' ? 'error' : 'info'}
          icon="flag"
          text={t('trail.reviewNote', { note: reviewNote })}
        />
      )}
    </>
  );
};

/** A checklist item or an issue with all its photos. `checks` maps a photo's id to Verify's finding. */
const EvidenceCard = ({ title, item, photos, unsealed, turnover, checks }) => (
  <Card role="group" aria-label={title}>
    {item ? <ItemResult item={item} /> : <AppText variant="cardTitle">{title}</AppText>}
    {photos.map((photo) => (
      <EvidencePhoto
        key={photo.id}
        {...{ photo, title, turnover, unsealed }}
        check={checks?.get(photo.id)}
      />
    ))}
  </Card>
);

export default memo(EvidenceCard);
