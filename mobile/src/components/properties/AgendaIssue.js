import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';
import AgendaRow from './AgendaRow';

const AgendaIssue = ({ issue: { id, title, priority, status, propertyName } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = priority === 'urgent' ? 'red' : 'yellow';
  return (
    <AgendaRow
      title={title}
      pills={<Pill tone={tone} label={t(`issues.priorities.${priority}`)} />}
      details={[propertyName, t(`issues.statuses.${status}`)]}
      onPress={() => navigation.navigate('IssueEdit', { issueId: id })}
    />
  );
};

export default AgendaIssue;
