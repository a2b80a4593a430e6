import { isDamaged, photoWords, sharedPhotoFileName } from '@rental-checklist/core';
import { StyleSheet, View } from 'react-native';
import { sharePhoto } from '../../store/sharing';
import { colors, layout, space } from '../../theme';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import Remark from '../common/Remark';
import PhotoNotes from '../photos/PhotoNotes';
import RecordedPhoto, { useHasFile } from '../photos/RecordedPhoto';
import { useTrail } from '../turnovers/TrailContext';
import { viewOf } from '../turnovers/viewOf';
import CaptionedShare from './CaptionedShare';
import CheckPill from './CheckPill';
import ValueList from './ValueList';

const SHOWN_HASH_LENGTH = 16;

/** A photo with its facts. Its picture is `large`, `small` or, if it is shown above, `none`. */
const EvidencePhoto = ({ photo, size: wanted, turnover }) => {
  const trail = useTrail();
  const { t } = trail;
  const { name, title, tags, facts, absence } = photoWords(photo, trail);
  const size =
    wanted === 'large' && photo.absence && photo.absence !== 'waiting' ? 'small' : wanted;
  const hasFile = useHasFile(photo, photo.neverArrived);
  // Before the server has the hash, the shot may still be uncompressed, with neither hash nor time.
  const hash = photo.recordedAt && `${photo.sha256.slice(0, SHOWN_HASH_LENGTH)}…`;
  const view = viewOf(photo, name, title, trail);
  // This device may hold a sound copy of a photo that is damaged on the server.
  const picture = <RecordedPhoto photo={photo} label={view.label} set={[view]} />;
  const fileName = () => sharedPhotoFileName({ ...turnover, title, capturedAt: photo.capturedAt });
  const share = () => sharePhoto(photo.id, fileName());

  return (
    <View role="group" aria-label={view.label} style={styles.photo}>
      {size === 'large' && picture}
      <View style={layout.row}>
        {size === 'small' && <View style={styles.small}>{picture}</View>}
        <View style={[layout.wrap, layout.fill, styles.pills]}>
          <Pill label={name} tone={photo.role === photo.kind ? 'grey' : 'yellow'} />
          {tags.map((tag) => (
            <Pill key={tag} label={tag} tone={photo.afterSeal ? 'yellow' : 'grey'} />
          ))}
          {photo.check && <CheckPill status={photo.check} />}
        </View>
        {hasFile && hash && (
          <IconButton icon="share-outline" label={t('evidence.sharePhoto')} onPress={share} />
        )}
      </View>
      {(isDamaged(photo) || photo.damagedAtSeal) && (
        <Remark tone="error" icon="alert-circle" text={absence} />
      )}
      <PhotoNotes photo={photo} notes={photo.notes}>
        <ValueList rows={[...facts, hash && ['SHA-256', hash]]} />
      </PhotoNotes>
      {!photo.absence && (
        <CaptionedShare turnoverId={turnover.id} photoId={photo.id} nameOfOriginal={fileName} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  photo: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  small: { width: '36%' },
  pills: { gap: space.xs },
});

export default EvidencePhoto;
