// Part of the service worker: shows notifications, and takes a tap back to the app.
// The other half is localAlertService.web.js.
let unheardTap = null;

const tellOfTap = (page, notification) =>
  page.postMessage({ type: 'NOTIFICATION_TAPPED', notification });

const bringUpApp = async ({ notification, pageId }) => {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (pages.length === 0) {
    unheardTap = notification;
    return self.clients.openWindow('/');
  }
  // Only the tab that runs the app listens. A reload has given it another id.
  pages.forEach((page) => tellOfTap(page, notification));
  return (pages.find(({ id }) => id === pageId) ?? pages[0]).focus();
};

const show = ({ title, body, notification }, page) =>
  self.registration.showNotification(title, {
    body,
    icon: '/icons/icon-192.png',
    tag: notification.id,
    data: { notification, pageId: page.id },
  });

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(bringUpApp(event.notification.data));
});

self.addEventListener('message', (event) => {
  const { data, source } = event;
  if (data?.type === 'SHOW_NOTIFICATION') event.waitUntil(show(data, source));
  if (data?.type === 'LISTENING_FOR_TAPS' && unheardTap) {
    tellOfTap(source, unheardTap);
    unheardTap = null;
  }
});
