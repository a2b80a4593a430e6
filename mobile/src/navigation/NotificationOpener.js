import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { describeErrorCode, showError } from '../components/common/errorText';
import { OpenNotificationContext } from '../components/inbox/openNotification';
import { turnoverRoute } from '../components/turnovers/turnoverRoute';
import { notificationTarget } from '../queries/inbox';
import { chooseWorkspace, perform, subscribeToAlerts } from '../store/actions';
import { useAccount, useLocalQuery } from '../store/hooks';
import { describeNotification } from '../utils/notificationText';

export const navigationRef = createNavigationContainerRef();

const TOAST_MS = 8000;

const showAlert = (alert, open) => {
  if (alert.kind === 'opened') return open(alert.notification);
  if (alert.kind === 'refused') {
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

// Mounted only once the notification's workspace is the chosen one.
const Arrival = ({ notification, member, onDone }) => {
  const { id, type, targetId, readAt } = notification;
  const { data } = useLocalQuery(notificationTarget, { targetId });
  useEffect(() => {
    if (!data) return;
    onDone(null);
    if (!readAt) perform('notification.read', { id }).catch(showError);
    if (type === 'issue_assigned') {
      // Pushed, so that a form that is open keeps what was typed in it.
      navigationRef.dispatch(StackActions.push('IssueEdit', { issueId: targetId }));
    } else if (data.turnover) {
      navigationRef.navigate(turnoverRoute(member, data.turnover), { turnoverId: targetId });
    } else {
      Toast.show({ type: 'warning', text1: t('common.gone'), text2: t('common.goneDetail') });
    }
  }, [data, id, member, onDone, readAt, targetId, type]);
  return null;
};

/** Shows alerts, and takes a tapped notification to its turnover or issue, in any workspace. */
const NotificationOpener = ({ children }) => {
  const { member, memberships } = useAccount();
  const [tapped, setTapped] = useState(null);
  const inChosenWorkspace = Boolean(tapped) && tapped.memberId === member?.id;
  const stillMember = memberships.some((membership) => membership.member.id === tapped?.memberId);

  useEffect(() => subscribeToAlerts((alert) => showAlert(alert, setTapped)), []);
  useEffect(() => {
    if (stillMember && !inChosenWorkspace) chooseWorkspace(tapped.workspaceId).catch(showError);
  }, [inChosenWorkspace, stillMember, tapped]);

  return (
    <OpenNotificationContext value={setTapped}>
      {children}
      {inChosenWorkspace && (
        <Arrival key={tapped.id} notification={tapped} member={member} onDone={setTapped} />
      )}
    </OpenNotificationContext>
  );
};

export default NotificationOpener;
