import { isOpenWork, itemsNeedingFixes } from '@rental-checklist/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { perform, setPreferences } from '../../store/actions';
import { usePreferences } from '../../store/hooks';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ChipRow from '../common/ChipRow';
import RoomList from '../turnovers/RoomList';
import FlagSheet from './FlagSheet';
import PlanButton from './PlanButton';
import ReviewRow from './ReviewRow';
import ReviewSummary from './ReviewSummary';
import ReviewViewer, { leadPhotoOf } from './ReviewViewer';

const entriesOf = (sections) => sections.flatMap((room) => room.data);

const ListTools = ({ progress }) => {
  const { t } = useTranslation();
  const { largePhotos } = usePreferences();
  return (
    <View style={[layout.row, styles.tools]}>
      <AppText variant="label" style={layout.fill}>
        {progress}
      </AppText>
      <ActionButton
        small
        variant="text"
        icon={largePhotos ? 'copy-outline' : 'expand-outline'}
        title={t(largePhotos ? 'review.sideBySide' : 'review.largePhotos')}
        onPress={() => setPreferences({ largePhotos: !largePhotos })}
        style={styles.sizeButton}
      />
    </View>
  );
};

/** `review` is `reviewQuery`'s answer. */
const ReviewList = ({ review }) => {
  const { t } = useTranslation();
  const { largePhotos: large } = usePreferences();
  const [wantsFew, setWantsFew] = useState(false);
  const [flagging, setFlagging] = useState(null);
  const [viewing, setViewing] = useState(null);
  const { turnover, turnoverItems, photos, sections: all, workerId } = review;
  const { state, round } = turnover;
  const finished = !['scheduled', 'in_progress'].includes(state);
  const deciding = state === 'submitted' && isOpenWork(turnover);

  const few = all
    .map((room) => ({ ...room, data: finished ? room.data.filter((e) => e.standsOut) : [] }))
    .filter((room) => room.data.length > 0);
  const showsFew = wantsFew && few.length > 0;
  const entries = entriesOf(all);

  const onView = useCallback((id, photoId) => setViewing({ id, photoId }), []);
  const verdicts = useMemo(
    () =>
      deciding && {
        onAccept: (id) => perform('turnoverItem.review', { id, verdict: 'ok', round }),
        onFlag: (id) => setFlagging({ id, round }),
      },
    [deciding, round],
  );

  const total = entries.length;
  const judged = entries.filter((entry) => entry.verdict).length;
  const filters = [
    { value: false, label: `${t('common.all')} (${total})` },
    { value: true, label: `${t('review.needsLook')} (${entriesOf(few).length})` },
  ];
  const header = (
    <View style={[layout.stack, styles.margins]}>
      <ReviewSummary review={review} />
      {few.length > 0 && (
        <ChipRow
          label={t('review.filter')}
          options={filters}
          value={showsFew}
          onChange={setWantsFew}
        />
      )}
      <ListTools progress={deciding && t('review.judged', { judged, total })} />
    </View>
  );
  const footer = deciding && (
    <View style={styles.margins}>
      {itemsNeedingFixes(turnoverItems, photos).length === 0 && (
        <AppText variant="meta" style={layout.centred}>
          {t('review.whyNoFixes')}
        </AppText>
      )}
      <PlanButton turnover={turnover} variant="text" />
    </View>
  );

  const flagged = entries.find(({ id }) => id === flagging?.id);
  const flagSheet = flagged && (
    <FlagSheet
      entry={flagged}
      round={flagging.round}
      closed={!deciding || round !== flagging.round}
      onClose={() => setFlagging(null)}
    />
  );
  const viewed = entries.find((entry) => entry.id === viewing?.id && leadPhotoOf(entry));
  const isStep = (entry) =>
    entry === viewed || ((!showsFew || entry.standsOut) && leadPhotoOf(entry));

  return (
    <>
      <RoomList
        dense
        // A new state starts at the top, where its banner is.
        key={state}
        sections={showsFew ? few : all}
        header={header}
        footer={footer || null}
        renderEntry={(entry) => (
          <ReviewRow {...{ entry, workerId, finished, large, verdicts, onView }} />
        )}
      />
      {viewed ? (
        <ReviewViewer
          entries={entries.filter(isStep)}
          entry={viewed}
          photoId={viewing.photoId}
          onClose={() => setViewing(null)}
          {...{ verdicts, onView }}
        >
          {/* iOS shows a second modal only from within the first. */}
          {flagSheet}
        </ReviewViewer>
      ) : (
        flagSheet
      )}
    </>
  );
};

const styles = StyleSheet.create({
  margins: { padding: space.sm },
  tools: { marginTop: -space.gap, marginBottom: -space.md },
  sizeButton: { flexShrink: 1, paddingRight: 0 },
});

export default ReviewList;
