import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { portraitIdsQuery } from '../../queries/run';
import { useLocalQuery, useOutbox } from '../../store/hooks';
import { layout } from '../../theme';
import { markDone, undoResult } from './runActions';
import RunItemCard from './RunItemCard';
import { furtherPhotos, itemsToFind, photosSentBack, stuckPhotos } from './runState';

// A pair takes the shape of its reference, so that an upright photo is not cropped by half.
const shapingPhotoId = (item) => item.referencePhotoIdSnapshot ?? item.photoId;

/** The cards of one room, or of everything that has to be redone. `onAsk` opens an `ItemSheet`. */
const RunItemList = ({ run, items, member, editable, redo, onShoot, onAsk, header, footer }) => {
  const { turnover, photos, issues } = run;
  const { id: turnoverId, propertyId, round } = turnover;
  const navigation = useNavigation();

  const actions = useMemo(
    () => ({
      shoot: onShoot,
      markDone: (item) => markDone({ round }, item),
      undo: (item) => undoResult({ round }, item),
      shootFound: (item) => onShoot(item, 'found'),
      shootExtra: (item) => onShoot(item, 'extra'),
      notApplicable: ({ id }) => onAsk({ kind: 'na', itemId: id }),
      note: ({ id }) => onAsk({ kind: 'note', itemId: id }),
      reportIssue: (item) =>
        navigation.navigate('IssueEdit', { propertyId, turnoverId, turnoverItemId: item.id }),
    }),
    [navigation, onShoot, onAsk, propertyId, turnoverId, round],
  );
  const earlierPhotos = redo && photosSentBack(photos, items[0].redoRound);
  const further = useMemo(() => furtherPhotos(photos), [photos]);
  const toFind = itemsToFind(turnover, items, photos);
  const stuck = stuckPhotos(turnover, useOutbox());
  const reported = new Set(
    issues.filter((issue) => issue.createdBy === member.id).map((issue) => issue.turnoverItemId),
  );
  const portraits = useLocalQuery(portraitIdsQuery, items.map(shapingPhotoId));
  if (portraits.loading) return null;

  return (
    <FlatList
      data={items}
      tabIndex={0}
      initialNumToRender={4}
      windowSize={7}
      contentContainerStyle={layout.column}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <RunItemCard
          item={item}
          actions={editable ? actions : null}
          portrait={portraits.data?.includes(shapingPhotoId(item))}
          redo={redo}
          earlierPhoto={redo && earlierPhotos.get(item.id)}
          further={further.get(item.id)}
          toFind={toFind.includes(item)}
          stuck={stuck.get(item.id)}
          reported={reported.has(item.id)}
        />
      )}
    />
  );
};

export default RunItemList;
