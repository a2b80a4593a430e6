import { StyleSheet, View } from 'react-native';
import { hasFile } from '../../queries/notSent';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import ZoomablePhoto from '../photos/ZoomablePhoto';
import { describeLine } from './notSentWords';

const NotSentLine = ({ line }) => {
  const { name, detail, typed } = describeLine(line);
  return (
    <View style={[layout.row, styles.line]}>
      {hasFile(line) && <ZoomablePhoto photoId={line.photoId} label={name} style={styles.photo} />}
      <View style={layout.fill}>
        <AppText variant="label">{name}</AppText>
        {Boolean(typed) && <AppText selectable>{typed}</AppText>}
        <AppText variant="meta">{detail}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  photo: { width: 80 },
});

export default NotSentLine;
