import { useTranslation } from 'react-i18next';
import { unsavedIdsOf } from '../../components/camera/useUnsavedPhotos';
import FormSubject from '../../components/common/FormSubject';
import IssueDetails from '../../components/issues/IssueDetails';
import IssueForm from '../../components/issues/IssueForm';
import QueryPage from '../../components/common/QueryPage';
import { useHeaderTitle } from '../../components/common/useHeaderTitle';
import { issueQuery } from '../../queries/issues';
import { useAccount, useLocalQuery } from '../../store/hooks';

/**
 * Opens `issueId`, or a new issue at `propertyId`, `turnoverId` or `turnoverItemId`, with the photos
 * of `unsavedIds`. Save and Discard both return to the screen that opened it.
 */
const IssueEditScreen = ({ route }) => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const unsavedIds = unsavedIdsOf(route);
  const query = useLocalQuery(issueQuery, { ...route.params, unsavedIds, member });
  useHeaderTitle(route.params?.issueId ? t('common.screen.IssueEdit') : t('issues.new'));
  return (
    <FormSubject
      subject={query.data?.editable && query.data}
      otherwise={<QueryPage query={query}>{(found) => <IssueDetails {...found} />}</QueryPage>}
    >
      {(found) => <IssueForm key={found.issue?.id} {...found} />}
    </FormSubject>
  );
};

export default IssueEditScreen;
