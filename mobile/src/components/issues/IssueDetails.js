import { useTranslation } from 'react-i18next';
import { memberName } from '../../utils/memberName';
import AppText from '../common/AppText';
import Page from '../common/Page';
import Fact from '../common/Fact';
import IssueOrigin from './IssueOrigin';
import IssuePhotos from './IssuePhotos';
import IssuePills from './IssuePills';

/** An issue for someone who may see it but not change it. */
const IssueDetails = (found) => {
  const { t } = useTranslation();
  const { issue, members } = found;
  const assignee = members.find(({ id }) => id === issue.assigneeId);
  return (
    <Page>
      <AppText variant="title">{issue.title}</AppText>
      <IssuePills issue={issue} />
      {Boolean(issue.note) && <AppText>{issue.note}</AppText>}
      <IssuePhotos photoIds={issue.photoIds} />
      {issue.assigneeId && (
        <Fact icon="person-outline">{t('issues.assignedTo', { name: memberName(assignee) })}</Fact>
      )}
      <IssueOrigin {...found} />
      <Fact icon="lock-closed-outline">{t('issues.readOnly')}</Fact>
    </Page>
  );
};

export default IssueDetails;
