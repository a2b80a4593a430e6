import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { perform } from '../../store/actions';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import { deleteAfterAsking, moveBy } from './edits';
import RoomSheet from './RoomSheet';

/** Moves, renames or deletes the room or item `id` among its `siblings`. */
const OptionsSheet = ({ kind, id, siblings, onClose }) => {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  const place = siblings.findIndex((sibling) => sibling.id === id);
  const row = siblings[place];
  if (!row) return null;

  if (renaming) {
    return (
      <RoomSheet
        title={t('checklist.rename')}
        name={row.name}
        onSave={(values) => perform('room.save', { id, ...values })}
        onClose={onClose}
      />
    );
  }

  const remove = async () => {
    if (await deleteAfterAsking(kind, row)) onClose();
  };
  return (
    <Sheet title={row.name ?? row.title} onClose={onClose}>
      <AppText variant="meta" aria-live="polite">
        {t('checklist.position', { place: place + 1, total: siblings.length })}
      </AppText>
      <ActionButton
        variant="grey"
        icon="arrow-up"
        title={t('checklist.moveUp')}
        disabled={place === 0}
        onPress={() => moveBy(kind, siblings, row, -1)}
      />
      <ActionButton
        variant="grey"
        icon="arrow-down"
        title={t('checklist.moveDown')}
        disabled={place === siblings.length - 1}
        onPress={() => moveBy(kind, siblings, row, 1)}
      />
      {kind === 'room' && (
        <ActionButton
          variant="grey"
          icon="create-outline"
          title={t('checklist.rename')}
          onPress={() => setRenaming(true)}
        />
      )}
      <ActionButton
        variant="dangerText"
        icon="trash-outline"
        title={kind === 'room' ? t('checklist.deleteRoom') : t('checklist.deleteItem')}
        onPress={remove}
      />
    </Sheet>
  );
};

export default OptionsSheet;
