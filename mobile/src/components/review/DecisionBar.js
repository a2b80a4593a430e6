import { awaitedPhotos, itemsNeedingFixes } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { perform } from '../../store/actions';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import ButtonPair from '../common/ButtonPair';
import { confirm } from '../common/confirm';
import { useTrail } from '../turnovers/TrailContext';

const sentences = (parts) => parts.filter(Boolean).join('\n\n');

/** Approve and Request fixes for a submitted turnover, with the reason when one is not available. */
const DecisionBar = ({ rows: { turnover, turnoverItems, photos, issues, complete } }) => {
  const { t } = useTranslation();
  const { nameOf } = useTrail();
  const counted = (key, count) => count > 0 && t(key, { count });
  const awaited = awaitedPhotos(turnover, photos).length;
  const toFix = itemsNeedingFixes(turnoverItems, photos);
  const flagged = toFix.filter((item) => item.status === 'flagged').length;
  const openIssues = issues.filter((issue) => issue.status !== 'resolved').length;

  const decide = async (op, question) => {
    if (await confirm(question)) await perform(op, { id: turnover.id, round: turnover.round });
  };
  const approve = () =>
    decide('turnover.approve', {
      title: t('review.approveTitle'),
      message: sentences([
        t('review.approveFinal'),
        counted('review.approveFlagged', flagged),
        counted('review.approveOpenIssues', openIssues),
        counted('review.approveMissing', toFix.length - flagged),
      ]),
      confirmLabel: t('review.approveConfirm'),
    });
  const requestFixes = () =>
    decide('turnover.requestFixes', {
      title: t('review.fixesTitle'),
      message: sentences([
        t('review.fixesBody', { count: toFix.length, name: nameOf(turnover.cleanerId) }),
        counted('review.fixesMissing', toFix.length - flagged),
      ]),
      confirmLabel: t('review.fixesConfirm'),
    });

  const reasons = complete
    ? [counted('review.whyNoApprove', awaited), toFix.length === 0 && t('review.whyNoFixes')]
    : [t('review.whyNotYet')];
  return (
    <>
      {reasons.filter(Boolean).map((reason) => (
        <AppText key={reason} variant="meta" style={layout.centred}>
          {reason}
        </AppText>
      ))}
      <ButtonPair
        secondary={{
          title: t('review.requestFixes'),
          disabled: !complete || toFix.length === 0,
          onPress: requestFixes,
        }}
        primary={{
          title: t('review.approve'),
          disabled: !complete || awaited > 0,
          onPress: approve,
        }}
      />
    </>
  );
};

export default DecisionBar;
