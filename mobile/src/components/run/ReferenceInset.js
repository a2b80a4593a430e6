import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { portraitIdsQuery } from '../../queries/run';
import { useLocalQuery } from '../../store/hooks';
import { colors, layout, radius, space } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';

/** The reference over a corner of the live picture. A tap enlarges it. */
const ReferenceInset = ({ step, next }) => {
  const { t } = useTranslation();
  const [enlargedId, setEnlargedId] = useState(null);
  const enlarged = enlargedId === step.id;
  // The next reference loads unseen, so that it is there the moment the camera moves on.
  const layers = [step, next].filter((layer) => layer?.referenceId);
  const photoIds = layers.map((layer) => layer.referenceId);
  const { data: portraitIds } = useLocalQuery(portraitIdsQuery, photoIds);
  if (!step.referenceId || !portraitIds) return null;

  const corner = portraitIds.includes(photoIds[0]) ? styles.portrait : styles.landscape;
  const label = t('run.referenceOf', { title: step.title });
  return (
    <Tappable
      aria-label={label}
      aria-expanded={enlarged}
      onPress={() => setEnlargedId(enlarged ? null : step.id)}
      style={[styles.inset, enlarged ? styles.enlarged : corner]}
    >
      {layers.map((layer) => (
        <View
          key={layer.id}
          aria-hidden={layer !== step}
          style={[StyleSheet.absoluteFill, layer !== step && styles.unseen]}
        >
          <Photo
            photoId={layer.referenceId}
            label={label}
            size={enlarged && layer === step ? 'full' : 'thumb'}
            fit="contain"
            style={styles.photo}
          />
        </View>
      ))}
      <View style={[layout.row, styles.tag]}>
        <Text style={styles.tagText}>{t('common.reference')}</Text>
        <Icon name={enlarged ? 'contract' : 'expand'} size={13} color={colors.onDark} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  inset: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.onDark,
    backgroundColor: colors.ink,
  },
  landscape: { width: '44%', maxWidth: 240, aspectRatio: 4 / 3 },
  portrait: { width: '34%', maxWidth: 180, aspectRatio: 3 / 4 },
  enlarged: { right: space.sm, bottom: space.sm },
  photo: { flex: 1, aspectRatio: 'auto', borderRadius: 0, backgroundColor: colors.ink },
  unseen: { opacity: 0 },
  tag: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.ink,
  },
  tagText: { fontSize: 12, fontWeight: '700', color: colors.onDark },
});

export default ReferenceInset;
