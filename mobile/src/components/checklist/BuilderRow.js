import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors, layout, space, TAP_SIZE } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Tappable from '../common/Tappable';
import ItemSummary from './ItemSummary';

const RoomSummary = ({ room, open, onToggle }) => {
  const { t } = useTranslation();
  return (
    <Tappable aria-expanded={open} onPress={onToggle} style={[layout.fill, layout.row]}>
      <View style={layout.fill}>
        <AppText variant="cardTitle">{room.name}</AppText>
        <AppText variant="meta">{t('checklist.itemCount', { count: room.items.length })}</AppText>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
    </Tappable>
  );
};

/** A room or an item, between its drag handle and its options. */
const BuilderRow = ({ kind, row, open, lifted, onDrag, onToggle, onOptions }) => {
  const { t } = useTranslation();
  const name = row.name ?? row.title;
  return (
    <Card highlighted={lifted || open} style={styles.card}>
      {/* Keyboards and screen readers move a row from its options instead. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag ${name}`}
        delayPressIn={0}
        onPressIn={onDrag}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={24} />
      </Pressable>
      {kind === 'room' ? (
        <RoomSummary room={row} open={open} onToggle={onToggle} />
      ) : (
        <ItemSummary item={row} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        color={colors.body}
        label={t('checklist.optionsFor', { name })}
        onPress={onOptions}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingVertical: space.sm, paddingHorizontal: 0 },
  handle: {
    width: TAP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise the browser takes a touch here for scrolling.
    ...Platform.select({ web: { touchAction: 'none', cursor: 'grab' } }),
  },
});

export default BuilderRow;
