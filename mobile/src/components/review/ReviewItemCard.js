import { useNavigation } from '@react-navigation/native';
import { photoNotes } from '@rental-checklist/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bannerTones, colors, layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Remark from '../common/Remark';
import PhotoNotes from '../photos/PhotoNotes';
import ItemHeading from '../turnovers/ItemHeading';
import { useTrail } from '../turnovers/TrailContext';
import ReviewPair from './ReviewPair';

const VerdictButtons = ({ item, onAccept, onFlag }) => {
  const { t } = useTranslation();
  const { status, titleSnapshot: title } = item;
  const flagLabel = t(status === 'flagged' ? 'review.editNote' : 'review.flag');
  return (
    <View style={layout.row}>
      <ActionButton
        small
        icon={status === 'flagged' ? 'flag' : 'flag-outline'}
        title={flagLabel}
        aria-label={t('review.photoOf', { name: flagLabel, title })}
        variant={status === 'flagged' ? 'danger' : 'grey'}
        onPress={() => onFlag(item)}
        style={layout.fill}
      />
      <ActionButton
        small
        icon={status === 'ok' ? 'checkmark-circle' : 'checkmark'}
        title={t('trail.status.ok')}
        aria-label={t('review.photoOf', { name: t('trail.status.ok'), title })}
        variant={status === 'ok' ? 'filled' : 'outline'}
        onPress={() => status !== 'ok' && onAccept(item)}
        style={layout.fill}
      />
    </View>
  );
};

/** One of `reviewSections`' entries. `finished` is false while the cleaner is still at work. */
const ReviewItemCard = ({
  item,
  outcome,
  redo,
  askedNote,
  overruled,
  photo,
  earlier,
  reference,
  issue,
  createdAt,
  round,
  finished,
  large,
  onAccept,
  onFlag,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nameOf, timeOf } = useTrail();
  const { status, titleSnapshot: title, reviewerId } = item;
  const missing = photo && !photo.uploadedAt;
  const neverArrived = missing && Boolean(photo.lostAt || photo.round < round);
  const leftUndone = finished && outcome === 'undone';
  const unusual = missing || leftUndone || outcome === 'na';

  return (
    <Card
      role="group"
      aria-label={title}
      style={[unusual && styles.unusual, status === 'flagged' && styles.flagged]}
    >
      <ItemHeading title={title} instruction={item.instructionSnapshot} status={status}>
        {redo && <Pill tone={redo === 'asked' ? 'red' : 'blue'} label={t(`review.${redo}`)} />}
      </ItemHeading>
      {(photo || reference) && (
        <ReviewPair {...{ title, reference, earlier, photo, neverArrived, large }}>
          {photo && (
            <PhotoNotes photo={photo} notes={photoNotes(photo, { createdAt })}>
              <AppText variant="meta">
                {t('trail.captured')} {timeOf(photo.capturedAt)}
              </AppText>
            </PhotoNotes>
          )}
        </ReviewPair>
      )}
      {missing && (
        <Remark
          icon="cloud-upload-outline"
          text={t(neverArrived ? 'review.photoLost' : 'review.photoWaiting')}
        />
      )}
      {outcome === 'na' && (
        <Remark icon="remove-circle" text={t('trail.naReason', { reason: item.naReason })} />
      )}
      {leftUndone && <Remark icon="ellipse-outline" text={t('review.leftUndone')} />}
      {outcome === 'done' && <AppText variant="meta">{t('review.doneWithoutPhoto')}</AppText>}
      {Boolean(askedNote) && (
        <Remark tone="info" icon="refresh" text={t('review.askedNote', { note: askedNote })} />
      )}
      {Boolean(reviewerId && item.reviewNote) && (
        <Remark tone={status === 'flagged' ? 'error' : 'info'} icon="flag" text={item.reviewNote} />
      )}
      {overruled && (
        <Banner
          tone="warning"
          title={t(`review.overruled.${overruled.type}`, { name: nameOf(reviewerId) })}
          message={overruled.note && t('review.yourNote', { note: overruled.note })}
        />
      )}
      {onAccept && <VerdictButtons {...{ item, onAccept, onFlag }} />}
      {(reviewerId || issue) && (
        <View style={[layout.wrap, styles.byline]}>
          <AppText variant="meta" style={layout.shrink}>
            {reviewerId && t(`review.verdictBy.${status}`, { name: nameOf(reviewerId) })}
          </AppText>
          {issue && (
            <ActionButton
              small
              variant="text"
              icon="alert-circle-outline"
              title={t(issue.status === 'resolved' ? 'review.resolvedIssue' : 'review.viewIssue')}
              onPress={() => navigation.navigate('IssueEdit', { issueId: issue.id })}
              style={styles.issueLink}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  unusual: { borderColor: bannerTones.warning.border },
  flagged: { borderColor: colors.danger },
  byline: { justifyContent: 'space-between', rowGap: 0 },
  issueLink: { marginVertical: -space.sm, paddingHorizontal: 0 },
});

export default memo(ReviewItemCard);
