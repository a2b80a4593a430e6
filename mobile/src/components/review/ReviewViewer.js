import { ScrollView, StyleSheet, View } from 'react-native';
import { lastApprovedQuery } from '../../queries/review';
import { useLocalQuery } from '../../store/hooks';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Remark from '../common/Remark';
import PhotoViewer from '../photos/PhotoViewer';
import { useTrail } from '../turnovers/TrailContext';
import { isViewable, reviewViewOf } from './reviewViews';
import VerdictButtons from './VerdictButtons';

/** The photo at which the viewer enters an entry, if it has any. */
export const leadPhotoOf = ({ result, found, others, earlier, reference }) =>
  [result, found, ...others, earlier, reference].find(isViewable);

const viewsOf = ({ title, reference, earlier, found, result, others }, lastApproved, trail) => {
  const view = (photo, name) => isViewable(photo) && reviewViewOf({ ...photo, title }, trail, name);
  return [
    view(reference),
    view(result),
    view(found),
    view(earlier, earlier && trail.t('trail.round', { round: earlier.round })),
    ...others.map((photo) => view(photo)),
    view(lastApproved, trail.t('trail.compare.lastApproved')),
  ].filter(Boolean);
};

/** The full-screen viewer at `entry`, which steps through `entries` and gives verdicts. */
const ReviewViewer = ({ entries, entry, photoId, verdicts, onView, onClose, children }) => {
  const trail = useTrail();
  const { t } = trail;
  const last = useLocalQuery(lastApprovedQuery, entry.id).data;
  const lastApproved = last?.turnoverItemId === entry.id ? last.photo : null;
  const index = entries.indexOf(entry);

  const step = (to) => onView(to.id, leadPhotoOf(to).id);
  const stepButton = (to, icon, label) => (
    <IconButton
      {...{ icon, label }}
      size={28}
      color={to ? colors.onDark : colors.body}
      disabled={!to}
      onPress={() => step(to)}
    />
  );
  const { instruction, note, naReason, verdict, reviewNote } = entry;
  const said = [
    instruction,
    naReason && t('trail.naReason', { reason: naReason }),
    note && t('trail.cleanerNote', { note }),
  ].filter(Boolean);

  return (
    <PhotoViewer photos={viewsOf(entry, lastApproved, trail)} firstId={photoId} onClose={onClose}>
      <View style={styles.tools}>
        {said.length > 0 && (
          <ScrollView tabIndex={0} style={styles.said}>
            <AppText style={[styles.text, layout.centred]}>{said.join('\n')}</AppText>
          </ScrollView>
        )}
        {Boolean(verdict === 'flagged' && reviewNote) && (
          <ScrollView tabIndex={0} style={styles.said}>
            <Remark tone="error" icon="flag" text={reviewNote} />
          </ScrollView>
        )}
        <View style={layout.row}>
          {stepButton(entries[index - 1], 'chevron-back', t('review.viewer.previous'))}
          <AppText variant="meta" style={[layout.fill, styles.text, !verdicts && layout.centred]}>
            {t('review.viewer.position', { position: index + 1, total: entries.length })}
          </AppText>
          {verdicts && <VerdictButtons abreast entry={entry} {...verdicts} />}
          {stepButton(entries[index + 1], 'chevron-forward', t('review.viewer.next'))}
        </View>
      </View>
      {children}
    </PhotoViewer>
  );
};

const styles = StyleSheet.create({
  tools: { width: '100%', maxWidth: 520, gap: space.sm },
  said: { flexGrow: 0, maxHeight: 72 },
  text: { color: colors.onDark },
});

export default ReviewViewer;
