import { Text } from 'react-native';
import { type } from '../../theme';

const HEADINGS = ['hero', 'title', 'section'];

const AppText = ({ variant = 'body', style, ...props }) => (
  <Text
    role={HEADINGS.includes(variant) ? 'heading' : undefined}
    style={[type[variant], style]}
    {...props}
  />
);

export default AppText;
