import { SectionList, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';

const RoomHeading = ({ name, detail, dense }) =>
  name && (
    <View style={[styles.heading, dense && styles.denseHeading]}>
      <AppText variant="section" style={dense && styles.denseName}>
        {name}
      </AppText>
      {detail && <AppText variant="meta">{detail}</AppText>}
    </View>
  );

/**
 * A page-long list of tall cards in `{key, name?, detail?, data}` sections; entries have an `id`.
 * In a `dense` one they touch each other and the page's edges.
 */
const RoomList = ({ sections, header, footer, renderEntry, dense }) => (
  <SectionList
    tabIndex={0}
    sections={sections}
    ListHeaderComponent={header}
    ListFooterComponent={footer}
    renderSectionHeader={({ section: { name, detail } }) => (
      <RoomHeading {...{ name, detail, dense }} />
    )}
    renderItem={({ item }) => <View style={!dense && styles.entry}>{renderEntry(item)}</View>}
    stickySectionHeadersEnabled
    initialNumToRender={dense ? 7 : 4}
    maxToRenderPerBatch={2}
    windowSize={9}
    contentContainerStyle={[layout.column, styles.content, dense && styles.denseContent]}
  />
);

const styles = StyleSheet.create({
  // The list's own spacers would each get a gap, so entries bring their margins.
  content: { gap: 0 },
  heading: { gap: 2, paddingVertical: space.sm, backgroundColor: colors.page },
  denseContent: { padding: 0 },
  denseHeading: { paddingTop: space.xs, paddingBottom: 2, paddingHorizontal: space.sm },
  denseName: { fontSize: 16 },
  entry: { paddingBottom: space.gap },
});

export default RoomList;
