import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Remark from '../common/Remark';
import PhotoNotes from '../photos/PhotoNotes';
import { useTrail } from '../turnovers/TrailContext';

const MISSING_RESULT = {
  waiting: 'review.photoWaiting',
  neverArrived: 'review.photoLost',
  damaged: 'review.photoDamaged',
};

/** What the cleaner and the reviewers said of an entry, and what is amiss with its result. */
const ItemRemarks = ({ entry, finished, deciding }) => {
  const { t, nameOf } = useTrail();
  const navigation = useNavigation();
  const { outcome, result, verdict, reviewNote, askedNote, note, overruled, issue } = entry;
  const name = nameOf(entry.reviewerId);
  const missing = deciding && MISSING_RESULT[result?.absence];

  return (
    <>
      {missing && <Remark icon="alert-circle" text={t(missing)} />}
      {!deciding && result?.uploadedAt && result.absence && (
        <Remark icon="alert-circle" text={t(`trail.absence.${result.absence}`)} />
      )}
      {result?.notes.length > 0 && <PhotoNotes photo={result} notes={result.notes} />}
      {outcome === 'na' && (
        <Remark icon="remove-circle" text={t('trail.naReason', { reason: entry.naReason })} />
      )}
      {finished && outcome === 'undone' && (
        <Remark icon="ellipse-outline" text={t('review.leftUndone')} />
      )}
      {outcome === 'done' && <AppText variant="meta">{t('review.doneWithoutPhoto')}</AppText>}
      {Boolean(note) && (
        <Remark tone="info" icon="chatbubble-outline" text={t('trail.cleanerNote', { note })} />
      )}
      {entry.reports.map(({ id, title }) => (
        <Remark key={id} icon="alert-circle-outline" text={t('review.issueOnItem', { title })} />
      ))}
      {Boolean(askedNote) && (
        <Remark tone="info" icon="refresh" text={t('review.askedNote', { note: askedNote })} />
      )}
      {Boolean(verdict && reviewNote) && (
        <Remark tone={verdict === 'flagged' ? 'error' : 'info'} icon="flag" text={reviewNote} />
      )}
      {overruled && (
        <Banner
          tone="warning"
          title={t(`review.overruled.${overruled.type}`, { name })}
          message={overruled.note && t('review.yourNote', { note: overruled.note })}
        />
      )}
      {issue && (
        <View style={layout.row}>
          <ActionButton
            small
            variant="text"
            icon="alert-circle-outline"
            title={t(issue.status === 'resolved' ? 'review.resolvedIssue' : 'review.viewIssue')}
            onPress={() => navigation.navigate('IssueEdit', { issueId: issue.id })}
            style={styles.issueLink}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ issueLink: { flexShrink: 1, paddingHorizontal: 0 } });

export default ItemRemarks;
