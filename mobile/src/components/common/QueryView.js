import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/** The states of a `useLocalQuery` result. A query answers null when its subject is gone. */
const QueryView = ({ query: { data, loading, error, reload }, children }) => {
  const { t } = useTranslation();
  if (error) {
    return (
      <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')}>
        <ActionButton title={t('common.retry')} variant="outline" onPress={reload} />
      </EmptyState>
    );
  }
  if (data != null) return children(data);
  if (loading) return <Spinner />;
  return (
    <EmptyState icon="eye-off-outline" title={t('common.gone')} message={t('common.goneDetail')} />
  );
};

export default QueryView;
