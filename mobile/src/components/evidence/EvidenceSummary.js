import { displayState, knownZone, summaryWords } from '@rental-checklist/core';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SealBanner from '../turnovers/SealBanner';
import { useTrail } from '../turnovers/TrailContext';
import TurnoverHeading from '../turnovers/TurnoverHeading';
import ValueList from './ValueList';

const EvidenceSummary = ({ rows: { turnover, photos, complete }, evidence }) => {
  const trail = useTrail();
  const { t } = trail;
  const { address, timezone: zone } = evidence.turnover;
  const { people, times, figures, remarks } = summaryWords(evidence.summary, trail);

  return (
    <View style={layout.stack}>
      <TurnoverHeading {...{ turnover, complete }} state={displayState(turnover, photos)}>
        {address && <AppText selectable>{address}</AppText>}
      </TurnoverHeading>
      <SealBanner evidence={evidence} />
      <Card role="group" aria-label={t('evidence.summary')}>
        <ValueList rows={[...people, ...times]} />
        <View style={styles.counts}>
          {figures.map(([label, figure]) => (
            <View key={label} accessible style={styles.count}>
              <AppText variant="cardTitle">{figure}</AppText>
              <AppText variant="meta">{label}</AppText>
            </View>
          ))}
        </View>
        {remarks.map((remark) => (
          <AppText key={remark} variant="label">
            {remark}
          </AppText>
        ))}
        <AppText variant="meta">
          {knownZone(zone)
            ? t('trail.timesIn', { timezone: zone })
            : t('evidence.unknownZone', { zone })}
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
