import {
  displayState,
  isOpenWork,
  itemsToRedo,
  partsToReassign,
  progressOf,
} from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import SealBanner from '../turnovers/SealBanner';
import { useTrail } from '../turnovers/TrailContext';
import TurnoverHeading from '../turnovers/TurnoverHeading';
import PlanButton from './PlanButton';
import ReportedIssue from './ReportedIssue';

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

const ReviewSummary = ({ review }) => {
  const { turnover, turnoverItems, photos, members, complete, evidence, workerId } = review;
  const { t } = useTranslation();
  const { nameOf } = useTrail();
  const open = isOpenWork(turnover);
  const finished = ['submitted', 'approved'].includes(turnover.state);
  const time = formatDateTime(
    finished ? turnover.submittedAt : turnover.dueAt,
    turnover.timezoneSnapshot,
  );
  // Finished work needs its cleaner again only for fixes, and Request fixes says so.
  const vacant = partsToReassign(turnover, members).filter(
    (part) => !finished || part !== 'cleanerId',
  );

  return (
    <View style={layout.stack}>
      <TurnoverHeading {...{ turnover, complete }} state={displayState(turnover, photos)}>
        <AppText>
          {t(finished ? 'review.finishedBy' : 'review.dueFor', {
            name: nameOf(workerId),
            time,
          })}
        </AppText>
        {open && workerId !== turnover.cleanerId && (
          <AppText>{t('review.nowWith', { name: nameOf(turnover.cleanerId) })}</AppText>
        )}
        {turnover.inspectorId && (
          <AppText>{t('review.inspector', { name: nameOf(turnover.inspectorId) })}</AppText>
        )}
      </TurnoverHeading>
      {!open && <SealBanner evidence={evidence} />}
      {open && !finished && !vacant.includes('cleanerId') && (
        <WorkBanner {...{ turnover, turnoverItems }} />
      )}
      {vacant.map((part) => (
        <Banner
          key={part}
          tone="warning"
          title={t(`review.gone.${part}`)}
          message={t('review.gone.body')}
        />
      ))}
      {(!finished || vacant.length > 0) && <PlanButton turnover={turnover} variant="outline" />}
      {review.reported.map((issue) => (
        <ReportedIssue key={issue.id} issue={issue} />
      ))}
    </View>
  );
};

export default ReviewSummary;
