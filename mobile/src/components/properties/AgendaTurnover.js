import { useNavigation } from '@react-navigation/native';
import { canRun, isHost } from '@rental-checklist/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount, useReadyOffline } from '../../store/hooks';
import { space } from '../../theme';
import { formatNearTime } from '../../utils/dates';
import { memberName } from '../../utils/memberName';
import ActionButton from '../common/ActionButton';
import Pill from '../common/Pill';
import ProgressBar from '../common/ProgressBar';
import StatePill from '../turnovers/StatePill';
import { turnoverRoute } from '../turnovers/turnoverRoute';
import AgendaRow from './AgendaRow';

// The heading above a row already says these.
const UNSAID_STATES = ['submitted', 'needs_fixes'];

const ReadyOffline = ({ turnoverId }) => {
  const { t } = useTranslation();
  return useReadyOffline(turnoverId) && <Pill tone="green" label={t('properties.readyOffline')} />;
};

const AgendaTurnover = ({ turnover, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const { id: turnoverId, propertyNameSnapshot: name, shownState, progress } = turnover;
  const open = (route) => () => navigation.navigate(route, { turnoverId });
  const isOwn = canRun(member, turnover);
  const vacant = isHost(member) ? turnover.vacant : [];

  const pills = vacant.length === 0 && (
    <>
      {!UNSAID_STATES.includes(shownState) && <StatePill state={shownState} />}
      {isOwn && turnover.state !== 'submitted' && <ReadyOffline turnoverId={turnoverId} />}
    </>
  );
  const details = [
    formatNearTime(turnover.dueAt, turnover.timezoneSnapshot, now),
    !isOwn && !vacant.includes('cleanerId') && memberName(turnover.cleaner),
    ...vacant.map((part) => t(`properties.vacant.${part}`)),
    progress && t('run.progress', progress),
  ];
  const action = vacant.length > 0 && (
    <ActionButton
      small
      variant="outline"
      title={t('properties.reassign')}
      aria-label={`${t('properties.reassign')}: ${name}`}
      onPress={open('TurnoverPlan')}
      style={styles.reassign}
    />
  );
  return (
    <AgendaRow
      title={name}
      {...{ pills, details, action }}
      onPress={open(turnoverRoute(member, turnover))}
    >
      {progress && (
        <View aria-hidden>
          <ProgressBar progress={progress} style={styles.bar} />
        </View>
      )}
    </AgendaRow>
  );
};

const styles = StyleSheet.create({
  reassign: { marginRight: space.sm, marginVertical: 6 },
  bar: { height: 4, marginTop: space.xs },
});

export default memo(AgendaTurnover);
