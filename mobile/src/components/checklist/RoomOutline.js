import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** What a checklist holds, room by room, before it is taken over. */
const RoomOutline = ({ rooms }) => {
  const { t } = useTranslation();
  return (
    <Card>
      {rooms.map(({ id, name, items }) => (
        <View key={id} style={layout.row}>
          <AppText variant="label" style={layout.fill}>
            {name}
          </AppText>
          <AppText variant="meta">{t('checklist.itemCount', { count: items.length })}</AppText>
        </View>
      ))}
    </Card>
  );
};

export default RoomOutline;
