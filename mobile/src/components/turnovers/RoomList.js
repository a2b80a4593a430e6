import { SectionList, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';

const renderHeading = ({ section: { name, detail } }) =>
  name && (
    <View style={styles.heading}>
      <AppText variant="section">{name}</AppText>
      {detail && <AppText variant="meta">{detail}</AppText>}
    </View>
  );

/** A page-long list of tall cards in `{key, name?, detail?, data}` sections; entries have an `id`. */
const RoomList = ({ sections, header, footer, renderEntry }) => (
  <SectionList
    tabIndex={0}
    sections={sections}
    ListHeaderComponent={header}
    ListFooterComponent={footer}
    renderSectionHeader={renderHeading}
    renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
    stickySectionHeadersEnabled
    initialNumToRender={4}
    maxToRenderPerBatch={2}
    windowSize={9}
    contentContainerStyle={[layout.column, styles.content]}
  />
);

const styles = StyleSheet.create({
  // The list's own spacers would each get a gap, so entries bring their margins.
  content: { gap: 0 },
  heading: { gap: 2, paddingVertical: space.sm, backgroundColor: colors.page },
  entry: { paddingBottom: space.gap },
});

export default RoomList;
