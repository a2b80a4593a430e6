import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import Pill from '../common/Pill';
import FoundPair from '../turnovers/FoundPair';
import { useTrail } from '../turnovers/TrailContext';
import ItemRemarks from './ItemRemarks';
import PhotoRemarks from './PhotoRemarks';
import PhotoTiles from './PhotoTiles';
import ReviewPair from './ReviewPair';
import { captionOf, kindOf } from './reviewViews';
import VerdictButtons from './VerdictButtons';

/** One line where it fits. A verdict takes the instruction's place, so that a tap moves nothing. */
const RowHeading = ({ entry, workerId }) => {
  const trail = useTrail();
  const { t, nameOf, shortTimeOf } = trail;
  const { title, instruction, verdict, reviewerId, redo, result } = entry;
  return (
    <View style={styles.heading}>
      <AppText variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {redo && <Pill tone={redo === 'asked' ? 'red' : 'blue'} label={t(`review.${redo}`)} />}
      <AppText variant="meta" numberOfLines={1} style={[styles.aside, styles[verdict]]}>
        {verdict ? t(`review.verdictBy.${verdict}`, { name: nameOf(reviewerId) }) : instruction}
      </AppText>
      {result?.capturedAt && (
        <AppText variant="meta" style={layout.shrink}>
          {result.takenBy === workerId ? shortTimeOf(result.capturedAt) : captionOf(result, trail)}
        </AppText>
      )}
    </View>
  );
};

/**
 * One of `describeReview`'s entries. `finished` is false while the cleaner is still at work, and
 * `verdicts` holds `VerdictButtons`' handlers while the turnover can be decided.
 */
const ReviewRow = ({ entry, workerId, finished, large, verdicts, onView }) => {
  const { id, title, reference, result, found, others } = entry;
  const trail = useTrail();
  const hasPair = Boolean(result || reference);
  const onOpen = (photoId) => onView(id, photoId);
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <RowHeading {...{ entry, workerId }} />
      <View style={styles.body}>
        <View style={[layout.fill, styles.work]}>
          {hasPair && <ReviewPair {...{ reference, result, large, onOpen }} />}
          <ItemRemarks {...{ entry, finished }} deciding={Boolean(verdicts)} />
          {found && <FoundPair {...{ title, found, result }} />}
          {found && found.takenBy !== workerId && (
            <AppText variant="meta">{`${kindOf(found, trail)} · ${captionOf(found, trail)}`}</AppText>
          )}
          <PhotoTiles photos={others} onOpen={onOpen} />
          <PhotoRemarks photos={[reference, found, ...others]} />
        </View>
        {verdicts && <VerdictButtons entry={entry} abreast={!hasPair} {...verdicts} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingTop: space.xs,
    paddingBottom: 3,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1, fontSize: 15 },
  aside: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
  ok: { color: colors.success },
  flagged: { color: colors.dangerStrong },
  body: { flexDirection: 'row', gap: space.xs },
  work: { gap: space.xs },
});

export default memo(ReviewRow);
