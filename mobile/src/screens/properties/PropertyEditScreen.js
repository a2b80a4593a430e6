import { useTranslation } from 'react-i18next';
import QueryPage from '../../components/common/QueryPage';
import PropertyForm from '../../components/properties/PropertyForm';
import { useHeaderTitle } from '../../components/common/useHeaderTitle';
import { propertyQuery } from '../../queries/properties';
import { useAccount, useLocalQuery } from '../../store/hooks';

const PropertyEditScreen = ({ route }) => {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const propertyId = route.params?.propertyId;
  const query = useLocalQuery(propertyQuery, { workspaceId: workspace.id, propertyId });
  useHeaderTitle(!propertyId && t('properties.new'));

  return propertyId ? (
    <QueryPage query={query}>{(found) => <PropertyForm {...found} />}</QueryPage>
  ) : (
    <PropertyForm />
  );
};

export default PropertyEditScreen;
