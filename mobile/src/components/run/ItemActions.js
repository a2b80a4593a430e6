import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';

/** The buttons under an item: first those that change its result, then those that add to it. */
const ItemActions = ({ item, actions, toFind }) => {
  const { t } = useTranslation();
  const button = (title, icon, action, variant = 'text') => (
    <ActionButton
      small
      {...{ title, icon, variant }}
      onPress={() => action(item)}
      style={variant === 'text' && styles.textAction}
    />
  );
  const pending = item.status === 'pending';
  const shootTitle = item.photoId ? t('run.retake') : t('run.addPhoto');
  const canTick = !item.photoRequired && item.status !== 'done';
  const canUndo = ['done', 'na'].includes(item.status) && !item.photoId;
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        {button(t('common.na'), 'remove-circle-outline', actions.notApplicable)}
        {toFind && button(t('run.found.label'), 'footsteps-outline', actions.shootFound)}
        {!pending && button(shootTitle, 'camera-outline', actions.shoot)}
        {canUndo && button(t('run.undo'), 'arrow-undo-outline', actions.undo)}
        {canTick && button(t('run.markDone'), 'checkmark', actions.markDone, 'outline')}
      </View>
      <View style={styles.row}>
        {button(t('run.reportIssue'), 'alert-circle-outline', actions.reportIssue)}
        {button(t('run.extraPhoto'), 'add-circle-outline', actions.shootExtra)}
        {button(t('run.note.action'), 'chatbox-outline', actions.note)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { marginBottom: -space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  textAction: { paddingHorizontal: space.xs },
});

export default ItemActions;
