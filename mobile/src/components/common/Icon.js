import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

const Icon = ({ size = 20, color = colors.muted, ...props }) => (
  <Ionicons aria-hidden size={size} color={color} {...props} />
);

export default Icon;
