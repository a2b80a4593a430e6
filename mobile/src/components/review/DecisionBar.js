import { useNavigation } from '@react-navigation/native';
import {
  isHost,
  itemsNeedingFixes,
  partsToReassign,
  photosBlockingApproval,
} from '@rental-checklist/core';
import { notHeldQuery } from '../../queries/review';
import { discardEntry, perform } from '../../store/actions';
import { useAccount, useLocalQuery, useSyncStatus } from '../../store/hooks';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import ButtonPair from '../common/ButtonPair';
import { confirm } from '../common/confirm';
import { useTrail } from '../turnovers/TrailContext';
import { approvalQuestion } from './approvalQuestion';
import { useLostDecisions } from './useLostDecisions';

/** Those of the photos that the server has, and of which this device has not even a preview. */
const useUnseen = (photos) => {
  const stored = photos.filter((photo) => !photo.absence);
  const storedIds = stored.map(({ id }) => id);
  const notHeld = new Set(useLocalQuery(notHeldQuery, storedIds).data);
  return stored.filter(({ id }) => notHeld.has(id));
};

/** Approve and Request fixes for a submitted turnover, with the reason when one is not available. */
const DecisionBar = ({ review }) => {
  const { turnover, turnoverItems, photos, members, complete } = review;
  const trail = useTrail();
  const { t, nameOf } = trail;
  const navigation = useNavigation();
  const { member } = useAccount();
  const { online, receiveFailing } = useSyncStatus();
  const unseen = useUnseen(review.shownPhotos);
  const refused = useLostDecisions(turnover.id).filter(({ payload }) => payload.id === turnover.id);

  const counted = (key, count) => count > 0 && t(key, { count });
  const { needed, optional } = photosBlockingApproval(turnover, turnoverItems, photos);
  const waiting = (some) => some.filter((photo) => !photo.uploadedAt).length;
  const toFix = itemsNeedingFixes(turnoverItems, photos);
  const cleanerGone = partsToReassign(turnover, members).includes('cleanerId');
  const needsHost = toFix.length > 0 && cleanerGone && !isHost(member);

  const decide = async (op, question, covered) => {
    if (!(await confirm(question))) return;
    await perform(op, { id: turnover.id, round: turnover.round, ...covered });
    // This decision takes their place.
    for (const { id } of refused) await discardEntry(id);
  };
  const approve = () => {
    const { question, covered } = approvalQuestion(review, unseen, trail);
    return decide('turnover.approve', question, covered);
  };
  const requestFixes = () => {
    const unflagged = toFix.filter((item) => item.status !== 'flagged');
    const paragraphs = [
      t('review.fixesBody', { count: toFix.length, name: nameOf(turnover.cleanerId) }),
      counted('review.fixesMissing', unflagged.length),
    ];
    return decide('turnover.requestFixes', {
      title: t('review.fixesTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('review.fixesConfirm'),
    });
  };
  const offerReassigning = async () => {
    const agreed = await confirm({
      title: t('review.gone.cleanerId'),
      message: t('review.gone.beforeFixes'),
      confirmLabel: t('review.gone.reassign'),
    });
    if (agreed) navigation.navigate('TurnoverPlan', { turnoverId: turnover.id });
  };

  const reasons = complete
    ? [
        waiting(needed) > 0
          ? counted('review.whyNoApprove', waiting([...needed, ...optional]))
          : counted('review.stillWaiting', waiting(optional)),
        counted('review.whyDamaged', needed.length - waiting(needed)),
        (!online || receiveFailing) && counted('review.unseen', unseen.length),
        needsHost && t('errors.cleaner_gone'),
      ]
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
          small: true,
          title: t('review.requestFixes'),
          disabled: !complete || toFix.length === 0 || needsHost,
          onPress: cleanerGone ? offerReassigning : requestFixes,
        }}
        primary={{
          small: true,
          title: t('review.approve'),
          disabled: !complete || needed.length > 0,
          onPress: approve,
        }}
      />
    </>
  );
};

export default DecisionBar;
