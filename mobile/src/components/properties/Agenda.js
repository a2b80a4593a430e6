import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount, useReadyOffline } from '../../store/hooks';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import LinkCard from '../common/LinkCard';
import Pill from '../common/Pill';
import StatePill from '../turnovers/StatePill';
import { turnoverRoute } from '../turnovers/turnoverRoute';

const ReadyOffline = ({ turnoverId }) => {
  const { t } = useTranslation();
  return useReadyOffline(turnoverId) && <Pill tone="green" label={t('properties.readyOffline')} />;
};

const Task = ({ turnover, icon }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const { id: turnoverId, dueAt, timezoneSnapshot } = turnover;
  return (
    <LinkCard
      highlighted
      icon={icon}
      title={turnover.propertyNameSnapshot}
      detail={t('properties.dueAt', { time: formatDateTime(dueAt, timezoneSnapshot) })}
      onPress={() => navigation.navigate(turnoverRoute(member, turnover), { turnoverId })}
    >
      <View style={layout.wrap}>
        <StatePill state={turnover.shownState} />
        {turnover.state !== 'submitted' && <ReadyOffline turnoverId={turnoverId} />}
      </View>
    </LinkCard>
  );
};

/** What needs this member now. Each kind shows its first `shown`, and offers the rest. */
const Agenda = ({ agenda: { toClean, toReview }, shown, onShowMore }) => {
  const { t } = useTranslation();
  const groups = [
    { title: t('properties.toClean'), icon: 'camera-outline', turnovers: toClean },
    { title: t('properties.toReview'), icon: 'eye-outline', turnovers: toReview },
  ];
  return groups
    .filter(({ turnovers }) => turnovers.length > 0)
    .map(({ title, icon, turnovers }) => (
      <View key={icon} role="group" aria-label={title} style={layout.stack}>
        <AppText variant="section">{title}</AppText>
        {turnovers.slice(0, shown).map((turnover) => (
          <Task key={turnover.id} turnover={turnover} icon={icon} />
        ))}
        {turnovers.length > shown && (
          <ActionButton small variant="text" title={t('properties.more')} onPress={onShowMore} />
        )}
      </View>
    ));
};

export default Agenda;
