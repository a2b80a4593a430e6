import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/common/Page';
import QueryView from '../../components/common/QueryView';
import { describeDeletion, restoreProperty } from '../../components/properties/deletion';
import { deletedPropertiesQuery } from '../../queries/properties';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { layout } from '../../theme';

const DeletedPropertiesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const query = useLocalQuery(deletedPropertiesQuery, { workspaceId: workspace.id });

  const renderProperty = ({ item: property }) => (
    <Card role="group" aria-label={property.name}>
      <AppText variant="cardTitle">{property.name}</AppText>
      <AppText variant="meta">{describeDeletion(property)}</AppText>
      <View style={layout.wrap}>
        {!property.purgedAt && (
          <ActionButton
            small
            variant="outline"
            title={t('common.restore')}
            onPress={() => restoreProperty(property)}
          />
        )}
        <ActionButton
          small
          variant="grey"
          title={t('properties.viewTurnovers')}
          onPress={() => navigation.navigate('Property', { propertyId: property.id })}
        />
      </View>
    </Card>
  );

  return (
    <Page scroll={false}>
      <QueryView query={query}>
        {(properties) => (
          <FlatList
            data={properties}
            renderItem={renderProperty}
            contentContainerStyle={layout.column}
            ListEmptyComponent={
              <EmptyState icon="trash-outline" title={t('properties.noneDeleted')} />
            }
          />
        )}
      </QueryView>
    </Page>
  );
};

export default DeletedPropertiesScreen;
