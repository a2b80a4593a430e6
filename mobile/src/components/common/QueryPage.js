import Page from './Page';
import QueryView from './QueryView';

/** `QueryView` for children that draw their own `Page`. Once there is data, they stay mounted. */
const QueryPage = ({ query, children }) =>
  query.data ? (
    children(query.data)
  ) : (
    <Page>
      <QueryView query={query} />
    </Page>
  );

export default QueryPage;
