import { useTranslation } from 'react-i18next';
import IssueDetails from '../../components/issues/IssueDetails';
import IssueForm from '../../components/issues/IssueForm';
import QueryPage from '../../components/common/QueryPage';
import { useHeaderTitle } from '../../components/common/useHeaderTitle';
import { issueQuery } from '../../queries/issues';
import { useAccount, useLocalQuery } from '../../store/hooks';

const IssueEditScreen = ({ route }) => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const query = useLocalQuery(issueQuery, { ...route.params, member });
  useHeaderTitle(route.params?.issueId ? t('common.screen.IssueEdit') : t('issues.new'));
  return (
    <QueryPage query={query}>
      {(found) =>
        found.editable ? (
          <IssueForm key={found.issue?.id} {...found} />
        ) : (
          <IssueDetails {...found} />
        )
      }
    </QueryPage>
  );
};

export default IssueEditScreen;
