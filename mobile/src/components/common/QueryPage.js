import FormSubject from './FormSubject';
import Page from './Page';
import QueryView from './QueryView';

/** `QueryView` for children that draw their own `Page`. It is the `FormSubject` of their forms. */
const QueryPage = ({ query, children }) => (
  <FormSubject
    subject={query.data}
    otherwise={
      <Page>
        <QueryView query={query} />
      </Page>
    }
  >
    {children}
  </FormSubject>
);

export default QueryPage;
