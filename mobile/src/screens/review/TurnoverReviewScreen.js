import { isOpenWork } from '@rental-checklist/core';
import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import Page from '../../components/common/Page';
import QueryView from '../../components/common/QueryView';
import DecisionBar from '../../components/review/DecisionBar';
import LostDecisions from '../../components/review/LostDecisions';
import ReviewList from '../../components/review/ReviewList';
import { TrailProvider } from '../../components/turnovers/TrailContext';
import { useTurnoverInFull } from '../../components/turnovers/useTurnoverInFull';

const TurnoverReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { turnoverId } = route.params;
  const query = useTurnoverInFull(turnoverId);
  const turnover = query.data?.turnover;
  const open = Boolean(turnover) && isOpenWork(turnover);

  const showEvidence = useCallback(
    () => navigation.navigate('Evidence', { turnoverId }),
    [navigation, turnoverId],
  );
  useLayoutEffect(() => {
    const title = t('common.screen.Evidence');
    const button = <ActionButton small variant="text" title={title} onPress={showEvidence} />;
    navigation.setOptions({ headerRight: open ? () => button : undefined });
  }, [navigation, open, showEvidence, t]);

  const footer = open
    ? turnover.state === 'submitted' && <DecisionBar rows={query.data} />
    : turnover && <ActionButton title={t('review.viewEvidence')} onPress={showEvidence} />;

  return (
    <TrailProvider rows={query.data}>
      <Page scroll={false} footer={footer}>
        <QueryView query={query}>
          {(rows) => (
            <>
              <LostDecisions {...rows} />
              <ReviewList key={rows.turnover.id} rows={rows} />
            </>
          )}
        </QueryView>
      </Page>
    </TrailProvider>
  );
};

export default TurnoverReviewScreen;
