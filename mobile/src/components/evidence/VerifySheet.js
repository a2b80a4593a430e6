import { photoWords } from '@rental-checklist/core';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Sheet from '../common/Sheet';
import { useTrail } from '../turnovers/TrailContext';
import CheckPill from './CheckPill';
import ValueList from './ValueList';

const STATUSES = ['intact', 'changed', 'missing'];

const describeFaults = (result, { photos }, trail) =>
  result.photos
    .filter(({ intact }) => !intact)
    .map(({ id, status }) => {
      const photo = photos.find((each) => each.id === id);
      if (!photo) return { id, status, title: id };
      const { title, name, tags } = photoWords(photo, trail);
      const detail = [photo.roomName, name, ...tags].filter(Boolean).join(' · ');
      return { id, status, title, detail };
    });

/** The server's answer to Verify, naming each photo that failed. */
const VerifySheet = ({ result, evidence, onClose }) => {
  const trail = useTrail();
  const { t, timeOf } = trail;
  const faults = describeFaults(result, evidence, trail);
  const passed = result.intact && faults.length === 0;
  const findings = [
    passed && t(result.sealed ? 'evidence.verify.sealHolds' : 'evidence.verify.unsealed'),
    faults.length > 0 && t('evidence.verify.faults', { count: faults.length }),
    ...evidence.seal.faults.map((test) => t(`trail.seal.failed.${test}`)),
    !passed && t('evidence.verify.remedy'),
  ];
  const counts = STATUSES.map((status) => [
    t(`trail.check.${status}`),
    result.photos.filter((photo) => photo.status === status).length,
  ]);

  return (
    <Sheet title={t('evidence.verify.title')} onClose={onClose}>
      <Banner
        tone={passed ? 'success' : 'error'}
        title={t(passed ? 'evidence.verify.passed' : 'evidence.verify.failed')}
        message={findings.filter(Boolean).join(' ')}
      />
      {faults.map(({ id, status, title, detail }) => (
        <View key={id} role="group" aria-label={title} style={[layout.row, styles.fault]}>
          <View style={layout.fill}>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="meta">{detail}</AppText>
          </View>
          <CheckPill status={status} />
        </View>
      ))}
      <ValueList rows={[...counts, [t('evidence.verify.checkedAt'), timeOf(result.checkedAt)]]} />
      <AppText variant="meta">{t('evidence.verify.method')}</AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  fault: { paddingBottom: space.gap, borderBottomWidth: 1, borderColor: colors.border },
});

export default VerifySheet;
