import { useNavigation } from '@react-navigation/native';
import LinkCard from '../common/LinkCard';
import { useTrail } from '../turnovers/TrailContext';
import PhotoRemarks from './PhotoRemarks';
import PhotoTiles from './PhotoTiles';

/** One of `describeReview`'s `reported` issues, with the photos that an approval would seal. */
const ReportedIssue = ({ issue }) => {
  const { t, nameOf } = useTrail();
  const navigation = useNavigation();
  return (
    <>
      <LinkCard
        icon={issue.status === 'resolved' ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        title={issue.title}
        detail={t('review.reportedBy', { name: nameOf(issue.createdBy) })}
        onPress={() => navigation.navigate('IssueEdit', { issueId: issue.id })}
      />
      <PhotoTiles photos={issue.photos} />
      <PhotoRemarks photos={issue.photos} />
    </>
  );
};

export default ReportedIssue;
