import { describeEvent } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, pillTones, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import { useTrail } from '../turnovers/TrailContext';
import ValueList from './ValueList';

const MARKS = {
  created: ['calendar-outline', 'grey'],
  reassigned: ['people-outline', 'grey'],
  cancelled: ['close', 'red'],
  opened: ['play', 'blue'],
  photo: ['camera', 'blue'],
  photo_lost: ['cloud-offline-outline', 'yellow'],
  done: ['checkmark', 'blue'],
  na: ['remove', 'yellow'],
  submitted: ['send', 'blue'],
  ok: ['checkmark', 'green'],
  flagged: ['flag', 'red'],
  fixes_requested: ['refresh', 'red'],
  approved: ['lock-closed', 'green'],
};

/** One entry of core's `condenseTimeline`. */
const TimelineEntry = ({ event, items }) => {
  const { t } = useTranslation();
  const { nameOf, timeOf } = useTrail();
  const [icon, tone] = MARKS[event.type] ?? MARKS.created;
  const { deviceAt, note, last, total } = event;
  const times = [
    [t('trail.deviceTime'), timeOf(deviceAt)],
    total > 1 && [t('evidence.lastOfRun'), timeOf(last.deviceAt)],
    [t('trail.serverTime'), last.serverAt ? timeOf(last.serverAt) : t('evidence.notSentYet')],
  ];
  return (
    <Card style={styles.entry}>
      <View style={layout.row}>
        <View style={[styles.mark, { backgroundColor: pillTones[tone].fill }]}>
          <Icon name={icon} size={16} color={pillTones[tone].text} />
        </View>
        <AppText variant="cardTitle" style={layout.fill}>
          {describeEvent(event, { items, nameOf, t })}
        </AppText>
      </View>
      {note && <AppText selectable>{t('trail.quoted', { text: note })}</AppText>}
      <ValueList rows={times} labelWidth={116} />
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  mark: { padding: 6, borderRadius: radius.round },
});

export default TimelineEntry;
