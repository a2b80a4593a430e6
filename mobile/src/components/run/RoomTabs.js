import { progressOf } from '@rental-checklist/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { colors, layout, space } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

// Enough of the previous tab stays in view to show that the row scrolls.
const PEEK = 56;

const RoomTabs = ({ rooms, roomId, onChoose }) => {
  const { t } = useTranslation();
  const row = useRef(null);
  const offsets = useRef(new Map());
  const reveal = (id, animated) =>
    row.current?.scrollTo({ x: Math.max(0, (offsets.current.get(id) ?? 0) - PEEK), animated });
  useEffect(() => reveal(roomId, true), [roomId]);

  return (
    <ScrollView ref={row} horizontal role="tablist" showsHorizontalScrollIndicator={false}>
      {rooms.map(({ id, name, items }) => {
        const { completed, total } = progressOf(items);
        const chosen = id === roomId;
        return (
          <Tappable
            key={id}
            role="tab"
            aria-selected={chosen}
            aria-label={`${name}, ${t('run.progress', { completed, total })}`}
            onPress={() => onChoose(id)}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(id, nativeEvent.layout.x);
              if (chosen) reveal(id, false);
            }}
            style={[layout.row, styles.tab, chosen && styles.chosen]}
          >
            <Text numberOfLines={1} style={[styles.name, chosen && styles.chosenName]}>
              {name}
            </Text>
            {completed === total ? (
              <Icon name="checkmark-circle" size={18} color={colors.success} />
            ) : (
              <Text style={styles.count}>{`${completed}/${total}`}</Text>
            )}
          </Tappable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  tab: {
    gap: 6,
    paddingHorizontal: space.page,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  name: { maxWidth: 200, fontSize: 15, fontWeight: '700', color: colors.body },
  chosenName: { color: colors.accentStrong },
  count: { fontSize: 13, color: colors.muted },
});

export default RoomTabs;
