import { useState } from 'react';
import QueryPage from '../../components/common/QueryPage';
import DamageReportForm from '../../components/evidence/DamageReportForm';
import { PlainTrailProvider } from '../../components/turnovers/TrailContext';
import { damageQuery } from '../../queries/damage';
import { useAccount, useLocalQuery } from '../../store/hooks';

const DamageReportPage = ({ issueId }) => {
  const { workspace } = useAccount();
  const [beforeId, setBeforeId] = useState(null);
  const query = useLocalQuery(damageQuery, { issueId, beforeId, workspaceId: workspace?.id });
  return (
    <QueryPage query={query}>
      {({ members, ...damage }) => (
        <PlainTrailProvider
          members={members}
          timezone={damage.home.timezone}
          at={damage.words.createdAt}
        >
          <DamageReportForm {...damage} onChooseBefore={setBeforeId} />
        </PlainTrailProvider>
      )}
    </QueryPage>
  );
};

// A link can swap the issue under an open screen; nothing may carry over.
const DamageReportScreen = ({ route: { params } }) => (
  <DamageReportPage key={params.issueId} issueId={params.issueId} />
);

export default DamageReportScreen;
