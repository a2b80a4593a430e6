import { describeEvidence } from '@rental-checklist/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonPair from '../../components/common/ButtonPair';
import Page from '../../components/common/Page';
import QueryView from '../../components/common/QueryView';
import EvidenceList from '../../components/evidence/EvidenceList';
import ShareSheet from '../../components/evidence/ShareSheet';
import VerifySheet from '../../components/evidence/VerifySheet';
import { TrailProvider } from '../../components/turnovers/TrailContext';
import { useTurnoverInFull } from '../../components/turnovers/useTurnoverInFull';
import { verifyTurnover } from '../../store/actions';

const EvidencePage = ({ turnoverId }) => {
  const { t } = useTranslation();
  const query = useTurnoverInFull(turnoverId);
  const rows = query.data;
  const [sheet, setSheet] = useState(null);
  const [verified, setVerified] = useState();
  const evidence = useMemo(() => rows && describeEvidence(rows, verified), [rows, verified]);
  const closeSheet = () => setSheet(null);

  const verify = async () => {
    // An earlier finding must not pass for the answer to a check that failed.
    setVerified(undefined);
    setVerified(await verifyTurnover(turnoverId));
    setSheet('verify');
  };
  const footer = rows && (
    <ButtonPair
      secondary={{
        title: t('evidence.verify.action'),
        icon: 'shield-checkmark-outline',
        onPress: verify,
      }}
      primary={{
        title: t('common.share'),
        icon: 'share-outline',
        onPress: () => setSheet('share'),
      }}
    />
  );

  return (
    <TrailProvider rows={rows}>
      <Page scroll={false} footer={footer}>
        <QueryView query={query}>
          {() => (
            <>
              <EvidenceList {...{ rows, evidence }} />
              {sheet === 'share' && (
                <ShareSheet turnover={rows.turnover} evidence={evidence} onClose={closeSheet} />
              )}
              {sheet === 'verify' && (
                <VerifySheet result={verified} evidence={evidence} onClose={closeSheet} />
              )}
            </>
          )}
        </QueryView>
      </Page>
    </TrailProvider>
  );
};

// A notification can swap the turnover under an open screen; nothing may carry over.
const EvidenceScreen = ({ route: { params } }) => (
  <EvidencePage key={params.turnoverId} turnoverId={params.turnoverId} />
);

export default EvidenceScreen;
