import { useNavigation } from '@react-navigation/native';
import { isHost } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { hasDamagePhotoQuery } from '../../queries/damage';
import { useAccount, useLocalQuery } from '../../store/hooks';
import ActionButton from '../common/ActionButton';

const DamageReportButton = ({ issue: { id, photoIds, turnoverId, turnoverItemId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const hasPhoto = useLocalQuery(hasDamagePhotoQuery, { photoIds, turnoverId, turnoverItemId });
  if (!isHost(member) || !hasPhoto.data) return null;
  return (
    <ActionButton
      variant="outline"
      icon="document-text-outline"
      title={t('common.screen.DamageReport')}
      onPress={() => navigation.navigate('DamageReport', { issueId: id })}
    />
  );
};

export default DamageReportButton;
