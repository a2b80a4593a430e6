import { createContext, useContext } from 'react';
import { performAll } from '../../store/actions';

export const OpenNotificationContext = createContext(null);

export const useOpenNotification = () => useContext(OpenNotificationContext);

/** They may be of any workspaces. */
export const markRead = async (notifications) => {
  for (const workspaceId of new Set(notifications.map((news) => news.workspaceId))) {
    const there = notifications.filter((news) => news.workspaceId === workspaceId);
    const ops = there.map(({ id }) => ['notification.read', { id }]);
    await performAll(ops, workspaceId);
  }
};
