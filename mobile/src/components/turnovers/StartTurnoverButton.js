import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';

const StartTurnoverButton = ({ propertyId, variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      icon="play"
      variant={variant}
      title={t('common.screen.TurnoverPlan')}
      onPress={() => navigation.navigate('TurnoverPlan', { propertyId })}
    />
  );
};

export default StartTurnoverButton;
