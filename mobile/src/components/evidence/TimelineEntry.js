import { eventWords } from '@rental-checklist/core';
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
  moved: ['time-outline', 'grey'],
  cancelled: ['close', 'red'],
  opened: ['play', 'blue'],
  photo: ['camera', 'blue'],
  picked: ['image-outline', 'blue'],
  photo_lost: ['cloud-offline-outline', 'yellow'],
  done: ['checkmark', 'blue'],
  na: ['remove', 'yellow'],
  undone: ['arrow-undo', 'yellow'],
  noted: ['chatbubble-outline', 'blue'],
  note_removed: ['chatbubble-outline', 'grey'],
  submitted: ['send', 'blue'],
  ok: ['checkmark', 'green'],
  flagged: ['flag', 'red'],
  fixes_requested: ['refresh', 'red'],
  approved: ['lock-closed', 'green'],
};

const TimelineEntry = ({ event }) => {
  const trail = useTrail();
  const { t } = trail;
  const [icon, tone] = MARKS[event.type] ?? MARKS.created;
  const { sentence, remarks, deviceTimes, serverTimes } = eventWords(event, trail);
  const times = [
    [t('trail.deviceTime'), deviceTimes.join(' –\n')],
    [t('trail.serverTime'), serverTimes.join(' –\n')],
  ];
  return (
    <Card style={styles.entry}>
      <View style={layout.row}>
        <View style={[styles.mark, { backgroundColor: pillTones[tone].fill }]}>
          <Icon name={icon} size={16} color={pillTones[tone].text} />
        </View>
        <AppText variant="cardTitle" style={layout.fill}>
          {sentence}
        </AppText>
      </View>
      {remarks.map((remark) => (
        <AppText key={remark} selectable>
          {remark}
        </AppText>
      ))}
      <ValueList rows={times} labelWidth={116} />
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  mark: { padding: 6, borderRadius: radius.round },
});

export default TimelineEntry;
