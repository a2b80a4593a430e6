import { isOpenWork } from '@rental-checklist/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { perform, setPreferences } from '../../store/actions';
import { useAccount, usePreferences } from '../../store/hooks';
import { layout } from '../../theme';
import ChipRow from '../common/ChipRow';
import IconButton from '../common/IconButton';
import RoomList from '../evidence/RoomList';
import FlagSheet from './FlagSheet';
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

  const filters = [
    { value: false, label: `${t('common.all')} (${countEntries(all)})` },
    few.length > 0 && { value: true, label: `${t('review.needsLook')} (${countEntries(few)})` },
  ];
  const header = (
    <View style={layout.stack}>
      <ReviewSummary rows={rows} />
      <View style={layout.row}>
        <View style={layout.fill}>
          <ChipRow
            label={t('review.filter')}
            options={filters.filter(Boolean)}
            value={showsFew}
            onChange={setWantsFew}
          />
        </View>
        <IconButton
          icon={largePhotos ? 'contract-outline' : 'expand-outline'}
          label={t(largePhotos ? 'review.sideBySide' : 'review.largePhotos')}
          onPress={() => setPreferences({ largePhotos: !largePhotos })}
        />
      </View>
    </View>
  );

  return (
    <>
      <RoomList
        sections={showsFew ? few : all}
        header={header}
        renderEntry={(entry) => <ReviewItemCard {...entry} {...shared} {...verdicts} />}
      />
      {flagging && <FlagSheet {...flagging} onClose={() => setFlagging(null)} />}
    </>
  );
};

export default ReviewList;
