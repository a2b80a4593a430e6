import i18n from '../locales';

export const describeNotification = ({ type, subject }) => ({
  title: i18n.t(`inbox.type.${type}`),
  body: subject,
});
