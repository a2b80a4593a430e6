import IssueList from '../../components/issues/IssueList';

const IssuesScreen = () => <IssueList />;

export default IssuesScreen;
