import { groupBy } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../store/hooks';
import { colors, space } from '../../theme';
import { nameNearDay } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Remark from '../common/Remark';
import AgendaIssue from './AgendaIssue';
import AgendaTurnover from './AgendaTurnover';

const ALARMING = ['overdue', 'issues'];

/** `[title, rows]` for each heading of a section. Work on later days goes under its weekday. */
const groupsOf = (t, { id, rows }, now) => {
  const titleOf = (row) =>
    (id === 'later' && nameNearDay(row.dueAt, row.timezoneSnapshot, now)) ||
    t(`properties.agenda.${id}`);
  return [...groupBy(rows, titleOf)];
};

const Section = ({ section, now, onShowMore }) => {
  const { t } = useTranslation();
  const renderRow = (row) =>
    section.id === 'issues' ? (
      <AgendaIssue key={row.id} issue={row} />
    ) : (
      <AgendaTurnover key={row.id} turnover={row} now={now} />
    );
  return groupsOf(t, section, now).map(([title, rows], index, groups) => (
    <View key={title} role="group" aria-label={title} style={styles.group}>
      <AppText variant="section" style={ALARMING.includes(section.id) && styles.alarming}>
        {title}
      </AppText>
      <Card style={styles.rows}>
        {rows.map(renderRow)}
        {section.hasMore && index === groups.length - 1 && (
          <View style={styles.more}>
            <ActionButton
              small
              variant="text"
              title={t('properties.more')}
              onPress={() => onShowMore(section)}
            />
          </View>
        )}
      </Card>
    </View>
  ));
};

// Until every row has arrived, nobody can say that all is well.
const Calm = () => {
  const { t } = useTranslation();
  const { historyLoaded } = useSyncStatus();
  if (!historyLoaded) return null;
  return <Remark tone="success" icon="checkmark-circle" text={t('properties.agenda.calm')} />;
};

/** What needs this member, from `readAgenda`. */
const Agenda = ({ sections, ...props }) => {
  if (sections.length === 0) return <Calm />;
  return sections.map((section) => <Section key={section.id} section={section} {...props} />);
};

const styles = StyleSheet.create({
  group: { gap: space.sm },
  alarming: { color: colors.dangerStrong },
  // The card shows through between its rows, as their dividers.
  rows: { gap: 1, padding: 0, overflow: 'hidden', backgroundColor: colors.border },
  more: { backgroundColor: colors.card },
});

export default Agenda;
