import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { perform } from '../../store/actions';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import { deleteAfterAsking, moveBy } from './edits';
import RoomSheet from './RoomSheet';

/** Moves, renames or deletes the room or item `id` among its `siblings`. */
const OptionsSheet = ({ kind, id, siblings, onClose }) => {
  const { t } = useTranslation();
  const place = siblings.findIndex((sibling) => sibling.id === id);
  const row = siblings[place];
  if (!row) return null;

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
  const remove = async () => {
    if (await deleteAfterAsking(kind, row)) onClose();
  };
  const actions = (
    <>
      <AppText variant="label" aria-live="polite" style={styles.position}>
        {t('checklist.position', { place: place + 1, total: siblings.length })}
      </AppText>
      <View style={layout.wrap}>
        {moveButton(-1, 'arrow-up', t('checklist.moveUp'))}
        {moveButton(1, 'arrow-down', t('checklist.moveDown'))}
      </View>
      <ActionButton
        variant="dangerText"
        icon="trash-outline"
        title={kind === 'room' ? t('checklist.deleteRoom') : t('checklist.deleteItem')}
        onPress={remove}
      />
    </>
  );

  return kind === 'room' ? (
    <RoomSheet
      title={row.name}
      name={row.name}
      onSave={(values) => perform('room.save', { id, ...values })}
      onClose={onClose}
    >
      {actions}
    </RoomSheet>
  ) : (
    <Sheet title={row.title} onClose={onClose}>
      {actions}
    </Sheet>
  );
};

const styles = StyleSheet.create({ position: { marginTop: space.sm }, move: { flexGrow: 1 } });

export default OptionsSheet;
