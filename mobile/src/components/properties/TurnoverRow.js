import { useNavigation } from '@react-navigation/native';
import { isHost, isOpenWork } from '@rental-checklist/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../store/hooks';
import { layout, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { memberName } from '../../utils/memberName';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import IconButton from '../common/IconButton';
import Tappable from '../common/Tappable';
import { turnoverRoute } from '../turnovers/turnoverRoute';
import TurnoverPills from './TurnoverPills';

const TurnoverRow = ({ turnover, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const open = (route) => () => navigation.navigate(route, { turnoverId: turnover.id });
  const time = formatDateTime(turnover.dueAt, turnover.timezoneSnapshot);
  return (
    <Card style={styles.card}>
      <Tappable onPress={open(turnoverRoute(member, turnover))} style={styles.summary}>
        <AppText variant="cardTitle">{time}</AppText>
        <View style={layout.wrap}>
          <TurnoverPills turnover={turnover} now={now} />
          <Fact icon="person-outline">{memberName(turnover.cleaner)}</Fact>
        </View>
      </Tappable>
      {isHost(member) && isOpenWork(turnover) && (
        <IconButton
          icon="create-outline"
          label={t('properties.reassignOrCancel')}
          onPress={open('TurnoverPlan')}
          style={styles.edit}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: { flex: 1, gap: 6, padding: space.md },
  edit: { paddingHorizontal: 14 },
});

export default memo(TurnoverRow);
