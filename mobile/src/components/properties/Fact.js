import { View } from 'react-native';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** One line of small print on a card, after its icon. */
const Fact = ({ icon, color, children }) => (
  <View style={layout.row}>
    <Icon name={icon} size={15} color={color} />
    <AppText variant="meta" style={[layout.shrink, color && { color }]}>
      {children}
    </AppText>
  </View>
);

export default Fact;
