import { useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { createEmitter } from './emitter';

export const APP_SCHEME = 'rentalchecklist://';

export const webInviteLink = (server, { code, email }) =>
  `${server}/invite?${new URLSearchParams({ code, email })}`;

export const appInviteLink = (server, { code, email }) =>
  `${APP_SCHEME}invite?${new URLSearchParams({ code, email, server })}`;

const parseInviteLink = (link) => {
  const query = link?.match(/\/invite\/?\?([^#]*)/)?.[1];
  const { code, email, server } = Object.fromEntries(new URLSearchParams(query));
  if (!code || !email) return null;
  // Only the phone app can be pointed at another server; the web app stays on its own.
  return { code, email, server: link.startsWith(APP_SCHEME) ? server : undefined };
};

// Kept outside the screens, because the link has to outlast signing up.
let opened = null;
const { subscribe, emit } = createEmitter();

const setOpened = (invite) => {
  opened = invite;
  emit();
};

export const watchInviteLinks = () => {
  const take = (link) => setOpened(parseInviteLink(link) ?? opened);
  Linking.getInitialURL().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
};

export const forgetInviteLink = () => setOpened(null);

/** `{code, email, server?}` from the invite link that opened the app, or null. */
export const useInviteLink = () => useSyncExternalStore(subscribe, () => opened);
