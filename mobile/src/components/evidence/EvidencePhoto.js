import { sharedPhotoFileName } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sharePhoto } from '../../store/sharing';
import { colors, layout, space } from '../../theme';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import PhotoNotes from '../photos/PhotoNotes';
import RecordedPhoto, { useHasFile } from '../photos/RecordedPhoto';
import { useTrail } from '../turnovers/TrailContext';
import CheckPill from './CheckPill';
import ValueList from './ValueList';

const SHOWN_HASH_LENGTH = 16;

export const describeKind = ({ kind, replaced }, t) =>
  t(replaced ? 'trail.replaced' : `trail.kind.${kind}`);

/** One of a record's photo entries with its facts. A reference or a replaced one is drawn small. */
const EvidencePhoto = ({ photo, title, turnover, unsealed, check }) => {
  const { t } = useTranslation();
  const { nameOf, timeOf } = useTrail();
  const { id, kind, round, replaced, neverArrived, capturedAt, uploadedAt } = photo;
  const hasFile = useHasFile(photo, neverArrived);
  // Before the server has the hash, the shot may still be uncompressed, with neither hash nor time.
  const fingerprinted = Boolean(photo.recordedAt);
  const small = kind === 'reference' || replaced;
  const name = describeKind(photo, t);
  const label = t('review.photoOf', { name, title });
  const caption = `${t('trail.captured')} ${timeOf(capturedAt)}`;
  const noUpload = t(neverArrived ? 'trail.neverArrived' : 'trail.waiting');
  const facts = [
    [t('trail.captured'), timeOf(capturedAt)],
    [t('trail.uploaded'), uploadedAt ? timeOf(uploadedAt) : noUpload],
    [t('trail.takenBy'), nameOf(photo.takenBy)],
    fingerprinted && ['SHA-256', `${photo.sha256.slice(0, SHOWN_HASH_LENGTH)}…`],
  ];

  const share = () => {
    const { propertyName, timezone } = turnover;
    const fileName = sharedPhotoFileName({ propertyName, title, capturedAt, timezone });
    return sharePhoto(id, fileName);
  };
  const picture = (
    <RecordedPhoto {...{ photo, neverArrived, label }} set={[{ photoId: id, label, caption }]} />
  );

  return (
    <View role="group" aria-label={label} style={[styles.photo, small && styles.ruled]}>
      {!small && picture}
      <View style={layout.row}>
        {small && <View style={styles.small}>{picture}</View>}
        <View style={[layout.wrap, layout.fill, styles.pills]}>
          <Pill label={name} tone={replaced ? 'yellow' : 'grey'} />
          {kind === 'item' && turnover.round > 1 && <Pill label={t('trail.round', { round })} />}
          {unsealed && <Pill tone="yellow" label={t('trail.seal.unsealed.title')} />}
          {check && !neverArrived && <CheckPill status={check} />}
        </View>
        {hasFile && fingerprinted && (
          <IconButton icon="share-outline" label={t('evidence.sharePhoto')} onPress={share} />
        )}
      </View>
      <PhotoNotes photo={photo} notes={photo.notes}>
        <ValueList rows={facts} />
      </PhotoNotes>
    </View>
  );
};

const styles = StyleSheet.create({
  photo: { gap: space.xs },
  ruled: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  small: { width: '36%' },
  pills: { gap: space.xs },
});

export default EvidencePhoto;
