import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { memberName } from '../../utils/memberName';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Photo from '../photos/Photo';
import IssuePills from './IssuePills';

const IssueRow = ({ issue, showProperty }) => {
  // Memoised, so only this redraws its date and names in a newly chosen language.
  useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('IssueEdit', { issueId: issue.id })}
    >
      <View style={[layout.fill, styles.text]}>
        <AppText variant="cardTitle">{issue.title}</AppText>
        {showProperty && <Fact icon="home-outline">{issue.propertyName}</Fact>}
        <Fact icon="time-outline">{formatDateTime(issue.createdAt)}</Fact>
        {issue.assigneeId && <Fact icon="person-outline">{memberName(issue.assignee)}</Fact>}
        <IssuePills issue={issue} />
      </View>
      {issue.coverId && <Photo photoId={issue.coverId} label="" style={styles.thumb} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { gap: space.xs },
  thumb: { width: 80, aspectRatio: 1 },
});

export default memo(IssueRow);
