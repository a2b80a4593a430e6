import { isOpenWork } from '@rental-checklist/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { perform, setPreferences } from '../../store/actions';
import { useAccount, usePreferences } from '../../store/hooks';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ChipRow from '../common/ChipRow';
import RoomList from '../turnovers/RoomList';
import FlagSheet from './FlagSheet';
import PlanButton from './PlanButton';
import { reviewSections, standsOut } from './reviewEntries';
import ReviewItemCard from './ReviewItemCard';
import ReviewSummary from './ReviewSummary';

const countEntries = (sections) => sections.reduce((sum, { data }) => sum + data.length, 0);

const ReviewList = ({ rows }) => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const { largePhotos } = usePreferences();
  const [wantsFew, setWantsFew] = useState(false);
  const [flagging, setFlagging] = useState(null);
  const { state, round, createdAt } = rows.turnover;
  const finished = !['scheduled', 'in_progress'].includes(state);
  const deciding = state === 'submitted' && isOpenWork(rows.turnover);

  const all = useMemo(() => reviewSections(rows, member.id), [rows, member.id]);
  const few = all
    .map((room) => ({ ...room, data: finished ? room.data.filter(standsOut) : [] }))
    .filter((room) => room.data.length > 0);
  const showsFew = wantsFew && few.length > 0;

  const onAccept = useCallback(
    ({ id }) => perform('turnoverItem.review', { id, verdict: 'ok', round }),
    [round],
  );
  const onFlag = useCallback((item) => setFlagging({ item, round }), [round]);
  const shared = { createdAt, round, finished, large: largePhotos };
  const verdicts = deciding && { onAccept, onFlag };

  const total = countEntries(all);
  const filters = [
    { value: false, label: `${t('common.all')} (${total})` },
    { value: true, label: `${t('review.needsLook')} (${countEntries(few)})` },
  ];
  const judged = rows.turnoverItems.filter((item) => item.reviewerId).length;
  const header = (
    <View style={layout.stack}>
      <ReviewSummary rows={rows} />
      {few.length > 0 && (
        <ChipRow
          label={t('review.filter')}
          options={filters}
          value={showsFew}
          onChange={setWantsFew}
        />
      )}
      <View style={[layout.row, styles.tools]}>
        <AppText variant="label" style={layout.fill}>
          {deciding && t('review.judged', { judged, total })}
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
    </View>
  );

  return (
    <>
      <RoomList
        // A new state starts at the top, where its banner is.
        key={state}
        sections={showsFew ? few : all}
        header={header}
        footer={deciding ? <PlanButton turnover={rows.turnover} variant="text" /> : null}
        renderEntry={(entry) => <ReviewItemCard {...entry} {...shared} {...verdicts} />}
      />
      {flagging && <FlagSheet {...flagging} onClose={() => setFlagging(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  tools: { marginVertical: -space.sm },
  sizeButton: { flexShrink: 1, paddingRight: 0 },
});

export default ReviewList;
