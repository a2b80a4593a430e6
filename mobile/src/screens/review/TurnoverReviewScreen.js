import { isOpenWork } from '@rental-checklist/core';
import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import Page from '../../components/common/Page';
import QueryPage from '../../components/common/QueryPage';
import DecisionBar from '../../components/review/DecisionBar';
import LostDecisions from '../../components/review/LostDecisions';
import NextStepBar from '../../components/review/NextStepBar';
import ReviewList from '../../components/review/ReviewList';
import { TrailProvider } from '../../components/turnovers/TrailContext';
import { useTurnoverInFull } from '../../components/turnovers/useTurnoverInFull';
import { reviewQuery } from '../../queries/review';

const TurnoverReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { turnoverId } = route.params;
  const query = useTurnoverInFull(turnoverId, reviewQuery);
  const open = Boolean(query.data) && isOpenWork(query.data.turnover);

  const showEvidence = useCallback(
    () => navigation.navigate('Evidence', { turnoverId }),
    [navigation, turnoverId],
  );
  useLayoutEffect(() => {
    const title = t('common.screen.Evidence');
    const button = <ActionButton small variant="text" title={title} onPress={showEvidence} />;
    navigation.setOptions({ headerRight: open ? () => button : undefined });
  }, [navigation, open, showEvidence, t]);

  const footerOf = (review) => {
    const { turnover, next } = review;
    if (!isOpenWork(turnover)) return <NextStepBar next={next} onShowEvidence={showEvidence} />;
    if (turnover.state === 'submitted') return <DecisionBar review={review} />;
    return next && <NextStepBar next={next} />;
  };

  return (
    <QueryPage query={query}>
      {(review) => (
        <TrailProvider key={review.turnover.id} rows={review}>
          <Page scroll={false} footer={footerOf(review)}>
            <LostDecisions {...review} />
            <ReviewList review={review} />
          </Page>
        </TrailProvider>
      )}
    </QueryPage>
  );
};

export default TurnoverReviewScreen;
