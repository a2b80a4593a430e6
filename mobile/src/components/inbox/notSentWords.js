import { t } from 'i18next';
import { formatDateTime } from '../../utils/dates';
import { typedTextOf } from '../../utils/typedText';
import { describeErrorCode } from '../common/errorText';

// What the server answers to work that builds on something it has just refused.
const KNOCK_ON = ['not_found', 'photo_unknown', 'items_pending', 'invalid_transition'];

const distinct = (values) => [...new Set(values)].filter(Boolean);

const kindOf = ({ kind, purpose, op }) =>
  kind === 'photo'
    ? t(`outbox.photo.${purpose}`)
    : t([`outbox.step.${op.replace('.', '_')}`, `outbox.what.${op.split('.')[0]}`]);

/** A piece of work: its `name`, what kind it is and when it was done, and the text `typed` in it. */
export const describeLine = (line) => {
  const { room, item, issue, person } = line.about;
  const [kind, time] = [kindOf(line), formatDateTime(line.at)];
  const names = [room, item].some(Boolean) ? [room, item] : [issue ?? person];
  const name = names.filter(Boolean).join(' · ');
  const typed = distinct([issue, ...typedTextOf(line.payload).split('\n')]);
  return {
    name: name || kind,
    detail: name ? `${kind} · ${time}` : time,
    typed: typed.filter((text) => !names.includes(text)).join('\n'),
  };
};

export const describeCard = ({ property, workspace, dueAt, timezone, lines }) => ({
  title: property ?? workspace ?? kindOf(lines[0]),
  detail: [
    property && workspace,
    dueAt && t('inbox.due', { time: formatDateTime(dueAt, timezone) }),
  ]
    .filter(Boolean)
    .join(' · '),
});

/** Why a card's work has stopped, leaving out what merely follows from the first reason. */
export const reasonsOf = ({ entries }) => {
  const codes = distinct(entries.map(({ lastError, state }) => lastError ?? state));
  const causes = codes.filter((code, index) => index === 0 || !KNOCK_ON.includes(code));
  return distinct(causes.map(describeErrorCode));
};
