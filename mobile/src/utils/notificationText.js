import i18n from '../locales';
import { formatDateTime } from './dates';

// These are about someone's day, so they say which one.
const WITH_DUE_TIME = ['turnover_assigned', 'turnover_moved', 'turnover_withdrawn'];

export const describeNotification = ({ type, subject, dueAt, timezone }) => {
  const time = dueAt && WITH_DUE_TIME.includes(type) && formatDateTime(dueAt, timezone);
  return {
    // A newer server may know more types.
    title: i18n.t([`inbox.type.${type}`, 'outbox.what.notification']),
    body: time ? `${subject} · ${i18n.t('inbox.due', { time })}` : subject,
  };
};
