import { progressOf } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReadyOffline } from '../../store/hooks';
import { colors, layout, space } from '../../theme';
import { useLingering } from '../../utils/useLingering';
import AppText from '../common/AppText';
import Pill from '../common/Pill';
import ProgressBar from '../common/ProgressBar';

// The answer is "not ready" until the database has been read.
const LOOKUP_MS = 1000;

const OfflinePill = ({ turnoverId }) => {
  const { t } = useTranslation();
  const ready = useReadyOffline(turnoverId);
  const notYet = useLingering(!ready, LOOKUP_MS);
  if (ready) return <Pill tone="green" label={t('run.readyOffline')} />;
  return notYet && <Pill label={t('run.notReadyOffline')} />;
};

/** Stays above the list. Children are the room tabs. */
const RunHeader = ({ turnover, items, working, children }) => {
  const { t } = useTranslation();
  const progress = progressOf(items);
  return (
    <View style={styles.header}>
      <View style={[layout.column, styles.progress, children && styles.aboveTabs]}>
        <View style={[layout.wrap, styles.apart]}>
          <AppText variant="cardTitle">{t('run.progress', progress)}</AppText>
          {working && <OfflinePill turnoverId={turnover.id} />}
        </View>
        <ProgressBar progress={progress} />
      </View>
      <View style={[layout.column, styles.tabs]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  progress: { gap: space.sm, paddingVertical: space.md },
  aboveTabs: { paddingBottom: space.xs },
  apart: { justifyContent: 'space-between' },
  tabs: { padding: 0 },
});

export default RunHeader;
