import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { perform } from '../../store/actions';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import FormSubject from '../common/FormSubject';
import Sheet from '../common/Sheet';
import { deleteAfterAsking, moveBy, moveToRoom } from './edits';
import RoomSheet from './RoomSheet';

const Position = ({ kind, row, siblings }) => {
  const { t } = useTranslation();
  const place = siblings.indexOf(row);
  const moveButton = (step, icon, title) => (
    <ActionButton
      {...{ icon, title }}
      small
      variant="grey"
      disabled={!siblings[place + step]}
      onPress={() => moveBy(kind, siblings, row, step)}
      style={styles.move}
    />
  );
  return (
    <>
      <AppText variant="label" aria-live="polite" style={styles.heading}>
        {t('checklist.position', { place: place + 1, total: siblings.length })}
      </AppText>
      <View style={layout.wrap}>
        {moveButton(-1, 'arrow-up', t('checklist.moveUp'))}
        {moveButton(1, 'arrow-down', t('checklist.moveDown'))}
      </View>
    </>
  );
};

const DeleteButton = ({ kind, row, onDeleted }) => {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="dangerText"
      icon="trash-outline"
      title={kind === 'room' ? t('checklist.deleteRoom') : t('checklist.deleteItem')}
      onPress={async () => (await deleteAfterAsking(kind, row)) && onDeleted()}
    />
  );
};

const RoomOptions = ({ id, rooms, onClose }) => {
  const room = rooms.find((each) => each.id === id);
  const rename = (changes) => changes.name && perform('room.save', { id, ...changes });
  return (
    <FormSubject subject={room}>
      {(shown) => (
        <RoomSheet title={shown.name} room={shown} onSave={rename} onClose={onClose}>
          {room && <Position kind="room" row={room} siblings={rooms} />}
          {room && <DeleteButton kind="room" row={room} onDeleted={onClose} />}
        </RoomSheet>
      )}
    </FormSubject>
  );
};

const ItemOptions = ({ id, rooms, onOpenRoom, onClose }) => {
  const { t } = useTranslation();
  const item = rooms.flatMap((room) => room.items).find((each) => each.id === id);
  if (!item) return null;
  const home = rooms.find((room) => room.id === item.roomId);
  const others = rooms.filter((room) => room !== home);
  const moveTo = async (room) => {
    await moveToRoom(item, room);
    onOpenRoom(room.id);
    onClose();
  };
  return (
    <Sheet title={item.title} onClose={onClose}>
      <Position kind="item" row={item} siblings={home.items} />
      {others.length > 0 && (
        <>
          <AppText variant="label" style={styles.heading}>
            {t('checklist.moveToRoom')}
          </AppText>
          <View style={layout.wrap}>
            {others.map((room) => (
              <ActionButton
                key={room.id}
                small
                variant="outline"
                title={room.name}
                aria-label={t('checklist.moveTo', { name: room.name })}
                onPress={() => moveTo(room)}
                style={styles.room}
              />
            ))}
          </View>
        </>
      )}
      <DeleteButton kind="item" row={item} onDeleted={onClose} />
    </Sheet>
  );
};

/** Moves, renames or deletes the room or item `id` of the checklist `rooms`. */
const OptionsSheet = ({ kind, ...props }) =>
  kind === 'room' ? <RoomOptions {...props} /> : <ItemOptions {...props} />;

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  move: { flexGrow: 1 },
  room: { maxWidth: '100%' },
});

export default OptionsSheet;
