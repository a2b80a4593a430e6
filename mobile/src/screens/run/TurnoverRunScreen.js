import {
  groupByRoom,
  isItemComplete,
  isOpenWork,
  itemsBlockingFinish,
  itemsToRedo,
} from '@rental-checklist/core';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import FormSubject from '../../components/common/FormSubject';
import Page from '../../components/common/Page';
import { ArrivalBar, ArrivalList } from '../../components/run/Arrival';
import EarlyStartSheet from '../../components/run/EarlyStartSheet';
import FinishBar from '../../components/run/FinishBar';
import ItemSheet from '../../components/run/ItemSheet';
import RoomTabs from '../../components/run/RoomTabs';
import RunDetails from '../../components/run/RunDetails';
import RunHeader from '../../components/run/RunHeader';
import RunItemList from '../../components/run/RunItemList';
import RunNotice from '../../components/run/RunNotice';
import { canStart, canWorkOn, itemsToFind } from '../../components/run/runState';
import RunUnavailable from '../../components/run/RunUnavailable';
import { useStart } from '../../components/run/useStart';
import { runQuery } from '../../queries/run';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { layout } from '../../theme';

// In a lower window, such as a phone held sideways, the header scrolls away with the list.
const ROOM_FOR_HEADER = 500;

const firstOpenRoomId = (items) =>
  (itemsBlockingFinish(items)[0] ?? items.find((item) => item.status === 'pending') ?? items[0])
    .roomIdSnapshot;

const RunView = ({ run, member, chosenRoomId, navigation }) => {
  const { t } = useTranslation();
  const { turnover, items, photos, property } = run;
  const { id: turnoverId, propertyNameSnapshot: title } = turnover;
  const cramped = useWindowDimensions().height < ROOM_FOR_HEADER;
  const start = useStart(member, turnover);
  const editable = canWorkOn(member, turnover);
  const working = editable || canStart(member, turnover);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // Fixed on arrival, so that ticking a room's last item does not swap the list under the finger.
  const [openRoomId] = useState(() => firstOpenRoomId(items));
  const rooms = groupByRoom(items);
  const room = rooms.find(({ id }) => id === (chosenRoomId ?? openRoomId)) ?? rooms[0];
  const toRedo = itemsToRedo(turnover, items);
  const redo = toRedo.length > 0;
  const nextRoom = !redo && rooms[rooms.indexOf(room) + 1];
  const chooseRoom = (roomId) => navigation.setParams({ roomId });
  const shoot = useCallback(
    ({ id, status, photoLost }, purpose) => {
      const retake = status !== 'pending' || photoLost;
      const how = purpose ? { purpose } : retake && { retake };
      navigation.navigate('Capture', { turnoverId, turnoverItemId: id, ...how });
    },
    [navigation, turnoverId],
  );

  const [asked, setAsked] = useState(null);
  const [pastArrival, setPastArrival] = useState(false);
  const toFind = itemsToFind(turnover, items, photos);
  // Also while the turnover is starting, so that the whole list does not flash past.
  const underWay = working && !start.offered;
  const arriving = underWay && !pastArrival && toFind.length > 0 && !items.some(isItemComplete);

  const mainAction = () => {
    if (arriving && editable) {
      const begin = () => {
        setPastArrival(true);
        shoot(toFind[0], 'found');
      };
      return <ArrivalBar onBegin={begin} onSkip={() => setPastArrival(true)} />;
    }
    if (editable) return <FinishBar {...{ turnover, items }} roomId={room.id} onShoot={shoot} />;
    if (start.offered) {
      const label = start.lowStorage ? t('run.lowStorage.startAnyway') : t('run.start');
      return <ActionButton title={label} onPress={start.start} />;
    }
    if (working) return null;
    if (!isOpenWork(turnover)) {
      const openEvidence = () => navigation.replace('Evidence', { turnoverId });
      return <ActionButton title={t('run.viewEvidence')} onPress={openEvidence} />;
    }
    return <ActionButton title={t('run.leave')} onPress={() => navigation.popToTop()} />;
  };

  const progress = (
    <RunHeader {...{ turnover, items, working }}>
      {!redo && !arriving && <RoomTabs rooms={rooms} roomId={room.id} onChoose={chooseRoom} />}
    </RunHeader>
  );
  const header = (
    <View style={layout.stack}>
      {cramped && progress}
      <RunNotice
        {...{ member, turnover, items, photos }}
        redoCount={toRedo.length}
        lowStorage={start.lowStorage}
      />
      {working && <RunDetails {...{ turnover, property }} />}
    </View>
  );
  return (
    <Page scroll={false} footer={mainAction()}>
      {!cramped && progress}
      {arriving ? (
        <ArrivalList items={toFind} header={header} />
      ) : (
        <RunItemList
          // A new room or a new notice starts at the top.
          key={`${redo || room.id} ${editable}`}
          {...{ run, member, editable, redo }}
          items={redo ? toRedo : room.items}
          onShoot={shoot}
          onAsk={setAsked}
          header={header}
          footer={
            nextRoom ? (
              <ActionButton
                variant="outline"
                title={t('run.nextRoom', { name: nextRoom.name })}
                onPress={() => chooseRoom(nextRoom.id)}
              />
            ) : null
          }
        />
      )}
      {start.asking && <EarlyStartSheet turnover={turnover} onAnswer={start.answer} />}
      {asked && <ItemSheet {...{ run, editable }} {...asked} onClose={() => setAsked(null)} />}
    </Page>
  );
};

const TurnoverRunScreen = ({ route: { params }, navigation }) => {
  const { turnoverId, roomId } = params;
  const { member, workspace } = useAccount();
  // The list rests while the camera covers it, which leaves the time to the shutter.
  const query = useLocalQuery(runQuery, { turnoverId, workspaceId: workspace?.id }, Infinity);
  const shownId = query.data?.turnover.id;
  const [seenId, setSeenId] = useState(null);
  useEffect(() => {
    if (shownId) setSeenId(shownId);
  }, [shownId]);

  return (
    <FormSubject
      subject={!query.error && query.data}
      otherwise={<RunUnavailable query={query} wasHere={seenId === turnoverId} />}
    >
      {(run) => (
        <RunView key={run.turnover.id} chosenRoomId={roomId} {...{ run, member, navigation }} />
      )}
    </FormSubject>
  );
};

export default TurnoverRunScreen;
