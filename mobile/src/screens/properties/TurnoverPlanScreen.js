import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/common/Page';
import PlanForm from '../../components/properties/PlanForm';
import QueryPage from '../../components/common/QueryPage';
import { useHeaderTitle } from '../../components/common/useHeaderTitle';
import { planQuery } from '../../queries/turnovers';
import { useAccount, useLocalQuery } from '../../store/hooks';

const TurnoverPlanScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { workspace } = useAccount();
  const query = useLocalQuery(planQuery, { ...route.params, workspaceId: workspace.id });
  useHeaderTitle(route.params?.turnoverId && t('properties.editTurnover'));

  const renderPlan = (plan) => {
    if (plan.turnover || plan.itemCount > 0) return <PlanForm {...plan} />;
    const propertyId = plan.property.id;
    return (
      <Page>
        <EmptyState
          icon="checkbox-outline"
          title={t('properties.checklistEmpty')}
          message={t('properties.checklistEmptyHint')}
        >
          <ActionButton
            title={t('checklist.edit')}
            onPress={() => navigation.navigate('ChecklistBuilder', { propertyId })}
          />
        </EmptyState>
      </Page>
    );
  };
  return <QueryPage query={query}>{renderPlan}</QueryPage>;
};

export default TurnoverPlanScreen;
