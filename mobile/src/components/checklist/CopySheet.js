import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checklistQuery } from '../../queries/checklist';
import { useLocalQuery } from '../../store/hooks';
import ActionButton from '../common/ActionButton';
import Dropdown from '../common/Dropdown';
import Sheet from '../common/Sheet';
import RoomOutline from './RoomOutline';

/** Chooses one of the properties in `sources`, and passes its rooms to `onCopy`. */
const CopySheet = ({ sources, onCopy, onClose }) => {
  const { t } = useTranslation();
  const [chosenId, choose] = useState();
  const { id: propertyId, workspaceId } = sources.find(({ id }) => id === chosenId) ?? sources[0];
  const { data } = useLocalQuery(checklistQuery, { workspaceId, propertyId });
  // Until the query has caught up, it holds the rooms of the last choice.
  const rooms = data?.[0]?.propertyId === propertyId && data;
  return (
    <Sheet title={t('checklist.copy')} onClose={onClose}>
      <Dropdown
        label={t('checklist.copyFrom')}
        hint={t('checklist.copyHint')}
        options={sources.map(({ id, name }) => ({ value: id, label: name }))}
        value={propertyId}
        onChange={choose}
      />
      {rooms && <RoomOutline rooms={rooms} />}
      <ActionButton
        title={t('checklist.copyAction')}
        disabled={!rooms}
        onPress={() => onCopy(rooms)}
      />
    </Sheet>
  );
};

export default CopySheet;
