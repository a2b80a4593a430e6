import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { isHost } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ChecklistTab from '../../components/checklist/ChecklistTab';
import QueryPage from '../../components/common/QueryPage';
import { tabLook } from '../../components/common/tabLook';
import { useHeaderButton } from '../../components/common/useHeaderButton';
import { useHeaderTitle } from '../../components/common/useHeaderTitle';
import IssueList from '../../components/issues/IssueList';
import TurnoversTab from '../../components/properties/TurnoversTab';
import { propertyQuery } from '../../queries/properties';
import { useAccount, useLocalQuery } from '../../store/hooks';

const Tabs = createBottomTabNavigator();

const tabOptions = (tabBarLabel, icon) => ({
  headerShown: false,
  tabBarLabel,
  ...tabLook(icon),
});

const PropertyScreen = ({ route }) => {
  const { t } = useTranslation();
  const { member, workspace } = useAccount();
  const { propertyId } = route.params;
  const query = useLocalQuery(propertyQuery, { workspaceId: workspace.id, propertyId });
  const editable = isHost(member) && query.data?.property.deletedAt === null;
  useHeaderTitle(query.data?.property.name);
  useHeaderButton({
    icon: 'create-outline',
    label: t('common.screen.PropertyEdit'),
    route: 'PropertyEdit',
    propertyId,
    shown: editable,
  });

  return (
    <QueryPage query={query}>
      {({ property, hasHistory }) => (
        <Tabs.Navigator
          key={property.id}
          backBehavior="none"
          initialRouteName={editable && !hasHistory ? 'PropertyChecklist' : 'PropertyTurnovers'}
        >
          {editable && (
            <Tabs.Screen
              name="PropertyChecklist"
              options={tabOptions(t('properties.checklist'), 'checkbox')}
            >
              {() => <ChecklistTab property={property} />}
            </Tabs.Screen>
          )}
          <Tabs.Screen
            name="PropertyTurnovers"
            options={tabOptions(t('properties.turnovers'), 'calendar')}
          >
            {() => <TurnoversTab property={property} />}
          </Tabs.Screen>
          <Tabs.Screen
            name="PropertyIssues"
            options={tabOptions(t('common.screen.Issues'), 'alert-circle')}
          >
            {() => <IssueList property={property} />}
          </Tabs.Screen>
        </Tabs.Navigator>
      )}
    </QueryPage>
  );
};

export default PropertyScreen;
