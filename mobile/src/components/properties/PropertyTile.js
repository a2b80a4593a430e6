import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Photo from '../photos/Photo';
import StatePill from '../turnovers/StatePill';

const PropertyTile = ({ property: { id, name, coverId, lastTurnover, openIssues } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.tile} onPress={() => navigation.navigate('Property', { propertyId: id })}>
      {coverId && <Photo photoId={coverId} label="" style={styles.cover} />}
      <View style={styles.text}>
        <AppText variant="cardTitle" style={styles.name}>
          {name}
        </AppText>
        <View style={[layout.wrap, styles.spread]}>
          <Fact icon="time-outline">
            {lastTurnover
              ? formatDateTime(lastTurnover.dueAt, lastTurnover.timezoneSnapshot)
              : t('properties.noTurnovers')}
          </Fact>
          {lastTurnover && <StatePill state={lastTurnover.shownState} />}
        </View>
        {openIssues > 0 ? (
          <Fact icon="alert-circle" color={colors.dangerStrong}>
            {t('properties.openIssues', { count: openIssues })}
          </Fact>
        ) : (
          <Fact icon="checkmark-circle-outline">{t('issues.noneOpen')}</Fact>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 0, borderRadius: radius.photo, overflow: 'hidden' },
  cover: { aspectRatio: 9 / 4, borderRadius: 0 },
  text: { gap: space.xs, padding: 14 },
  name: { fontSize: 17, marginBottom: 2 },
  spread: { justifyContent: 'space-between' },
});

export default memo(PropertyTile);
