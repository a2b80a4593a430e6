import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import { showError } from '../common/errorText';
import BuilderRow from './BuilderRow';
import { saveOrder } from './edits';

// Beyond this the touch is a drag. It is longer than what starts a scroll, so scrolling wins.
const DRAG_DISTANCE = 12;

const linesOf = (rooms, openRoomId) =>
  rooms.flatMap((room) => {
    const header = { kind: 'room', row: room };
    if (room.id !== openRoomId) return [header];
    const items = room.items.map((item) => ({ kind: 'item', row: item }));
    return [header, ...items, { kind: 'add', row: room }];
  });

const keyOf = ({ kind, row }) => `${kind} ${row.id}`;

/** Every room, and the items of the open one, as one list in which either can be dragged. */
const BuilderList = ({ gestures, rooms, openRoomId, onOpenRoom, onOptions, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useMemo(() => linesOf(rooms, openRoomId), [rooms, openRoomId]);
  // A dropped line stays where it fell until the saved order comes back.
  const [dropped, setDropped] = useState(null);
  useEffect(() => setDropped(null), [lines]);

  const drop = async ({ data, to }) => {
    const { kind } = data[to];
    const rows = data.filter((line) => line.kind === kind).map((line) => line.row);
    setDropped(data);
    const changed = await saveOrder(kind, rows).catch(showError);
    if (!changed) setDropped(null);
  };

  const renderLine = ({ item: { kind, row }, drag, isActive }) => {
    const open = row.id === openRoomId;
    return (
      <View style={[styles.line, kind !== 'room' && styles.inRoom]}>
        {kind === 'add' ? (
          <ActionButton
            small
            variant="outline"
            icon="add"
            title={t('checklist.addItem')}
            onPress={() => navigation.navigate('ItemEdit', { roomId: row.id })}
          />
        ) : (
          <BuilderRow
            {...{ kind, row, open }}
            lifted={isActive}
            onDrag={drag}
            onToggle={() => onOpenRoom(open ? null : row.id)}
            onOptions={() => onOptions({ kind, id: row.id })}
          />
        )}
      </View>
    );
  };

  return (
    <gestures.DraggableFlatList
      data={dropped ?? lines}
      keyExtractor={keyOf}
      renderItem={renderLine}
      onDragEnd={drop}
      activationDistance={DRAG_DISTANCE}
      containerStyle={layout.fill}
      contentContainerStyle={[layout.column, styles.content]}
      style={styles.scroller}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // The list takes its rows' positions to be independent of scrolling. In a browser they are
  // measured through `offsetParent`, so the scroller must not be one.
  scroller: Platform.select({ web: { position: 'static', transform: 'none' }, default: {} }),
  // The list cannot see a gap, so each line brings its own.
  content: { gap: 0 },
  line: { paddingBottom: space.sm },
  inRoom: { paddingLeft: space.md },
});

export default BuilderList;
