import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import { formatNearTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Icon from '../common/Icon';
import Photo from '../photos/Photo';
import TurnoverPills from './TurnoverPills';

const PropertyTile = ({ property: { id, name, coverId, turnover, openIssues }, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.tile} onPress={() => navigation.navigate('Property', { propertyId: id })}>
      {coverId ? (
        <Photo photoId={coverId} label="" style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.blank]}>
          <Icon name="home-outline" size={26} />
        </View>
      )}
      <View style={[layout.fill, styles.text]}>
        <AppText variant="cardTitle">{name}</AppText>
        <View style={[layout.wrap, styles.status]}>
          <AppText variant="meta" style={layout.shrink}>
            {turnover
              ? formatNearTime(turnover.dueAt, turnover.timezoneSnapshot, now)
              : t('properties.noTurnovers')}
          </AppText>
          {turnover && <TurnoverPills turnover={turnover} now={now} />}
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
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 10 },
  cover: { width: 68, aspectRatio: 1, borderRadius: radius.control },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
  text: { gap: 3 },
  status: { rowGap: 3, columnGap: 6 },
});

export default memo(PropertyTile);
