import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';

/** What follows a decision: the `next` turnover to review, and the evidence of one that is closed. */
const NextStepBar = ({ next, onShowEvidence }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {onShowEvidence && (
        <ActionButton
          small={Boolean(next)}
          variant={next ? 'outline' : 'filled'}
          title={t('review.viewEvidence')}
          onPress={onShowEvidence}
        />
      )}
      {next && (
        <ActionButton
          icon="arrow-forward"
          title={t('review.next', { name: next.propertyNameSnapshot })}
          // Back then leads to where the reviews began.
          onPress={() => navigation.replace('TurnoverReview', { turnoverId: next.id })}
        />
      )}
    </>
  );
};

export default NextStepBar;
