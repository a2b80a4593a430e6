import { useOutbox } from '../../store/hooks';

const DECISIONS = {
  'turnoverItem.review': ({ verdict }) => verdict,
  'turnover.approve': () => 'approve',
  'turnover.requestFixes': () => 'fixes',
};

/** The Outbox entries of this reviewer's decisions that the server refused, each with its `decision`. */
export const useLostDecisions = (turnoverId) =>
  useOutbox()
    .notSent.filter(
      (entry) =>
        entry.turnoverId === turnoverId && entry.state === 'refused' && entry.op in DECISIONS,
    )
    .map((entry) => ({ ...entry, decision: DECISIONS[entry.op](entry.payload) }));
