import { useNavigation } from '@react-navigation/native';
import { isHost, isOpenWork } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import ActionButton from '../common/ActionButton';

/** A host's way to reassign or cancel a turnover that is still open. */
const PlanButton = ({ turnover, variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  if (!isOpenWork(turnover) || !isHost(member)) return null;
  return (
    <ActionButton
      small
      variant={variant}
      icon="people-outline"
      title={t('review.plan')}
      onPress={() => navigation.navigate('TurnoverPlan', { turnoverId: turnover.id })}
    />
  );
};

export default PlanButton;
