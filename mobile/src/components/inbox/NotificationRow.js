import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { describeNotification } from '../../utils/notificationText';
import AppText from '../common/AppText';
import LinkCard from '../common/LinkCard';
import Pill from '../common/Pill';
import { useOpenNotification } from './openNotification';

const ICONS = {
  turnover_submitted: 'images-outline',
  fixes_requested: 'refresh-outline',
  issue_assigned: 'alert-circle-outline',
  issue_reported: 'warning-outline',
  turnover_assigned: 'calendar-outline',
  turnover_moved: 'time-outline',
  turnover_withdrawn: 'close-circle-outline',
};

const SINCE_TONES = { moved: 'yellow', returned: 'yellow', approved: 'green', resolved: 'green' };

const NotificationRow = ({ notification, workspaceName }) => {
  const { t } = useTranslation();
  const open = useOpenNotification();
  const { type, since, dueNow, timezone, createdAt, readAt } = notification;
  const { title, body } = describeNotification(notification);
  const undone = type.endsWith('_assigned') && ['withdrawn', 'cancelled'].includes(since);
  const time = dueNow && formatDateTime(dueNow, timezone);
  return (
    <LinkCard
      icon={ICONS[type] ?? 'notifications-outline'}
      title={undone ? t('inbox.earlier') : title}
      highlighted={!readAt}
      onPress={() => open(notification)}
    >
      <AppText>{body}</AppText>
      <AppText variant="meta">
        {[workspaceName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
      </AppText>
      {(!readAt || since) && (
        <View style={layout.wrap}>
          {!readAt && <Pill tone="blue" label={t('inbox.unread')} />}
          {since && <Pill tone={SINCE_TONES[since]} label={t(`inbox.since.${since}`, { time })} />}
        </View>
      )}
    </LinkCard>
  );
};

export default NotificationRow;
