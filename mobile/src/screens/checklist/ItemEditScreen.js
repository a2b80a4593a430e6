import ItemForm from '../../components/checklist/ItemForm';
import QueryPage from '../../components/common/QueryPage';
import { itemQuery } from '../../queries/checklist';
import { useAccount, useLocalQuery } from '../../store/hooks';

const ItemEditScreen = ({ route }) => {
  const { workspace } = useAccount();
  const query = useLocalQuery(itemQuery, { ...route.params, workspaceId: workspace.id });
  return <QueryPage query={query}>{(found) => <ItemForm {...found} />}</QueryPage>;
};

export default ItemEditScreen;
