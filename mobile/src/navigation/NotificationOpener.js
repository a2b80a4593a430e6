import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { describeErrorCode, showError } from '../components/common/errorText';
import { markRead, OpenNotificationContext } from '../components/inbox/openNotification';
import { turnoverRoute } from '../components/turnovers/turnoverRoute';
import { notificationTarget } from '../queries/inbox';
import { chooseWorkspace, subscribeToAlerts } from '../store/actions';
import { useAccount, useLocalQuery } from '../store/hooks';
import { describeNotification } from '../utils/notificationText';

export const navigationRef = createNavigationContainerRef();

const TOAST_MS = 8000;

const showAlert = (alert, open) => {
  if (alert.kind === 'opened') return open(alert.notification);
  if (alert.kind === 'refused') {
    if (navigationRef.getCurrentRoute()?.name === 'Outbox') return undefined;
    return Toast.show({
      type: 'error',
      text1: t('common.screen.Outbox'),
      text2: describeErrorCode(alert.entry.lastError),
      visibilityTime: TOAST_MS,
      onPress: () => navigationRef.navigate('Outbox'),
    });
  }
  const { title, body } = describeNotification(alert.notification);
  const onPress = () => open(alert.notification);
  return Toast.show({ type: 'info', text1: title, text2: body, visibilityTime: TOAST_MS, onPress });
};

const explainAbsence = ({ type, subject }) => {
  const text2 = t(type === 'turnover_withdrawn' ? 'inbox.withdrawnDetail' : 'common.goneDetail');
  Toast.show({ type: 'warning', text1: subject, text2, visibilityTime: TOAST_MS });
};

const openTarget = ({ turnover, issue }, member) => {
  // Pushed, so that a form that is open keeps what was typed in it.
  if (issue) navigationRef.dispatch(StackActions.push('IssueEdit', { issueId: issue.id }));
  else navigationRef.navigate(turnoverRoute(member, turnover), { turnoverId: turnover.id });
};

// The workspace changes only if there is something to open in it.
const Arrival = ({ notification, onDone }) => {
  const { member } = useAccount();
  const { data } = useLocalQuery(notificationTarget, { targetId: notification.targetId });
  useEffect(() => {
    if (!data) return;
    const found = data.turnover ?? data.issue;
    if (found && notification.memberId !== member.id) {
      chooseWorkspace(notification.workspaceId).catch(showError);
      return;
    }
    onDone(null);
    if (!notification.readAt) markRead([notification]).catch(showError);
    if (found) openTarget(data, member);
    else explainAbsence(notification);
  }, [data, member, notification, onDone]);
  return null;
};

/** Shows alerts, and takes a tapped notification to its turnover or issue, in any workspace. */
const NotificationOpener = ({ children }) => {
  const { member: chosen, memberships } = useAccount();
  const [tapped, setTapped] = useState(null);
  const stillMember = memberships.some(({ member }) => member.id === tapped?.memberId);

  useEffect(() => subscribeToAlerts((alert) => showAlert(alert, setTapped)), []);

  return (
    <OpenNotificationContext value={setTapped}>
      {children}
      {/* Begun anew after a switch, so that it acts once that workspace's screens are there. */}
      {stillMember && (
        <Arrival key={`${tapped.id} ${chosen.id}`} notification={tapped} onDone={setTapped} />
      )}
    </OpenNotificationContext>
  );
};

export default NotificationOpener;
