import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** A row that leads somewhere. Children go beneath its text. */
const LinkCard = ({ icon, title, detail, children, ...props }) => (
  <Card style={styles.card} {...props}>
    {icon && <Icon name={icon} size={22} color={colors.accent} />}
    <View style={[layout.fill, styles.text]}>
      <AppText variant="cardTitle">{title}</AppText>
      {Boolean(detail) && <AppText variant="meta">{detail}</AppText>}
      {children}
    </View>
    {props.onPress && <Icon name="chevron-forward" size={18} />}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { gap: space.xs },
});

export default LinkCard;
