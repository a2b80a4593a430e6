import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copySourcesQuery } from '../../queries/checklist';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import CopySheet from './CopySheet';
import { addRooms } from './edits';
import { starterRooms } from './starter';

/** The quick ways to a property's first checklist. Children are the way to write it by hand. */
const EmptyChecklist = ({ propertyId, children }) => {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const { data: sources = [], loading } = useLocalQuery(copySourcesQuery, workspace.id);
  const [copying, setCopying] = useState(false);
  // A button that came late would move the others under the thumb.
  if (loading) return null;
  const canCopy = sources.length > 0;
  const fill = (rooms) => addRooms(propertyId, rooms);
  return (
    <EmptyState
      icon="checkbox-outline"
      title={t('checklist.noRooms')}
      message={t('checklist.noRoomsHint')}
    >
      <View style={[layout.stack, styles.choices]}>
        {canCopy && (
          <ActionButton
            icon="copy-outline"
            title={t('checklist.copy')}
            onPress={() => setCopying(true)}
          />
        )}
        <ActionButton
          icon="list-outline"
          variant={canCopy ? 'outline' : 'filled'}
          title={t('checklist.useStarter')}
          onPress={() => fill(starterRooms())}
        />
        {children}
      </View>
      {copying && canCopy && (
        <CopySheet sources={sources} onCopy={fill} onClose={() => setCopying(false)} />
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({ choices: { width: '100%', maxWidth: 360 } });

export default EmptyChecklist;
