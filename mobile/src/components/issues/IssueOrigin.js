import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../store/hooks';
import { layout, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { memberName } from '../../utils/memberName';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import ZoomablePhoto from '../photos/ZoomablePhoto';
import { turnoverRoute } from '../turnovers/turnoverRoute';

/** Where an issue comes from: its property, its turnover and item, and who reported it. */
const IssueOrigin = ({ issue, about, turnover, item, members }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const reporter = members.find(({ id }) => id === issue?.createdBy);
  return (
    <Card>
      <View style={layout.row}>
        <View style={[layout.fill, styles.text]}>
          <AppText variant="cardTitle">{about.property}</AppText>
          {about.item && <Fact icon="checkbox-outline">{`${about.room} · ${about.item}`}</Fact>}
          {issue && (
            <Fact icon="person-outline">
              {t('issues.reportedBy', { name: memberName(reporter) })}
            </Fact>
          )}
          {issue && <Fact icon="time-outline">{formatDateTime(issue.createdAt)}</Fact>}
        </View>
        {item?.photoId && (
          <View style={styles.photo}>
            <ZoomablePhoto photoId={item.photoId} label={item.titleSnapshot} />
          </View>
        )}
      </View>
      {issue && turnover && (
        <ActionButton
          small
          variant="outline"
          title={t('issues.openTurnover')}
          onPress={() =>
            navigation.navigate(turnoverRoute(member, turnover), { turnoverId: turnover.id })
          }
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ text: { gap: space.xs }, photo: { width: 104 } });

export default IssueOrigin;
