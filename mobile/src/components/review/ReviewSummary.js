import { useNavigation } from '@react-navigation/native';
import {
  describeEvidence,
  displayState,
  flagIssueIdFor,
  isOpenWork,
  itemsToRedo,
  progressOf,
} from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import LinkCard from '../common/LinkCard';
import SealBanner from '../turnovers/SealBanner';
import { useTrail } from '../turnovers/TrailContext';
import TurnoverHeading from '../turnovers/TurnoverHeading';
import PlanButton from './PlanButton';

/** Where the work stands while it is in the cleaner's hands. */
const WorkBanner = ({ turnover, turnoverItems }) => {
  const { t } = useTranslation();
  const { nameOf } = useTrail();
  const redo = itemsToRedo(turnover, turnoverItems);
  const name = nameOf(turnover.cleanerId);
  return turnover.state === 'needs_fixes' ? (
    <Banner
      tone="warning"
      icon="refresh"
      title={t('review.work.needs_fixes', { name: nameOf(turnover.reviewerId) })}
      message={t('review.toRedo', { name, count: redo.length })}
    />
  ) : (
    <Banner
      icon="time-outline"
      title={t(`review.work.${turnover.state}`, { name })}
      message={`${t('review.progress', progressOf(turnoverItems))} ${t('review.afterFinish')}`}
    />
  );
};

const ReviewSummary = ({ rows }) => {
  const { turnover, turnoverItems, photos, issues, complete } = rows;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nameOf } = useTrail();
  const open = isOpenWork(turnover);
  const finished = ['submitted', 'approved'].includes(turnover.state);
  const time = formatDateTime(
    finished ? turnover.submittedAt : turnover.dueAt,
    turnover.timezoneSnapshot,
  );
  // A flag's issue is on its item's card.
  const reported = issues.filter(({ id, turnoverItemId }) => id !== flagIssueIdFor(turnoverItemId));

  return (
    <View style={layout.stack}>
      <TurnoverHeading {...{ turnover, complete }} state={displayState(turnover, photos)}>
        <AppText>
          {t(finished ? 'review.finishedBy' : 'review.dueFor', {
            name: nameOf(turnover.cleanerId),
            time,
          })}
        </AppText>
        {turnover.inspectorId && (
          <AppText>{t('review.inspector', { name: nameOf(turnover.inspectorId) })}</AppText>
        )}
      </TurnoverHeading>
      {!open && <SealBanner evidence={describeEvidence(rows)} />}
      {open && !finished && <WorkBanner {...{ turnover, turnoverItems }} />}
      {!finished && <PlanButton turnover={turnover} variant="outline" />}
      {reported.map((issue) => (
        <LinkCard
          key={issue.id}
          icon={issue.status === 'resolved' ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          title={issue.title}
          detail={t('review.reportedBy', { name: nameOf(issue.createdBy) })}
          onPress={() => navigation.navigate('IssueEdit', { issueId: issue.id })}
        />
      ))}
    </View>
  );
};

export default ReviewSummary;
