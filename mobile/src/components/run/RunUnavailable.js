import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';
import QueryView from '../common/QueryView';

/** Loading, failed or gone. A turnover that leaves while it is on screen was reassigned or withdrawn. */
const RunUnavailable = ({ query, wasHere }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takenAway = wasHere && !query.error && !query.loading;
  return (
    <Page>
      {takenAway ? (
        <EmptyState
          icon="people-outline"
          title={t('run.reassigned.gone')}
          message={t('run.reassigned.message')}
        >
          <ActionButton title={t('common.back')} onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : (
        <QueryView query={query} />
      )}
    </Page>
  );
};

export default RunUnavailable;
