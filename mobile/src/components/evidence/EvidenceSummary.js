import { countEvidence, displayState, knownZone } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SealBanner from '../turnovers/SealBanner';
import { useTrail } from '../turnovers/TrailContext';
import TurnoverHeading from '../turnovers/TurnoverHeading';
import ValueList from './ValueList';

const ALWAYS_COUNTED = ['items', 'withPhoto', 'photos'];

const EvidenceSummary = ({ rows: { turnover, photos, complete }, record, broken }) => {
  const { t } = useTranslation();
  const { nameOf, timeOf } = useTrail();
  const { cleanerId, reviewerId, startedAt, submittedAt, reviewedAt } = turnover;
  const zone = turnover.timezoneSnapshot;
  const counts = countEvidence(record);
  const shownCounts = Object.entries(counts).filter(
    ([name, count]) => count > 0 || ALWAYS_COUNTED.includes(name),
  );
  const times = { due: !startedAt && turnover.dueAt, startedAt, submittedAt, reviewedAt };
  const facts = [
    [t(startedAt ? 'trail.cleaner' : 'evidence.assigned'), nameOf(cleanerId)],
    reviewerId && [t('trail.reviewer'), nameOf(reviewerId)],
    ...Object.entries(times).map(([name, iso]) => iso && [t(`evidence.time.${name}`), timeOf(iso)]),
  ];

  return (
    <View style={layout.stack}>
      <TurnoverHeading {...{ turnover, complete }} state={displayState(turnover, photos)} />
      <SealBanner turnover={turnover} broken={broken} />
      <Card role="group" aria-label={t('evidence.summary')}>
        <ValueList rows={facts} />
        {record.selfReviewed && <AppText variant="label">{t('trail.selfReviewed')}</AppText>}
        <View style={styles.counts}>
          {shownCounts.map(([name, count]) => (
            <View key={name} accessible style={styles.count}>
              <AppText variant="cardTitle">{count}</AppText>
              <AppText variant="meta">{t(`trail.count.${name}`)}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="meta">
          {knownZone(zone)
            ? t('trail.timesIn', { timezone: zone })
            : t('evidence.unknownZone', { zone })}
          {record.photos.some((photo) => photo.capturedOffline) && ` ${t('trail.offlineMeaning')}`}
        </AppText>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  count: { width: '33%', minWidth: 104, paddingRight: space.xs },
});

export default EvidenceSummary;
