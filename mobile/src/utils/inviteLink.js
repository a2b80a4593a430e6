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

export const openInviteLink = (invite) => {
  opened = invite;
  emit();
};

export const watchInviteLinks = () => {
  const take = (link) => openInviteLink(parseInviteLink(link) ?? opened);
  Linking.getInitialURL().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
};

export const forgetInviteLink = () => openInviteLink(null);

export const isLinkFor = (link, { user, serverUrl }) =>
  Boolean(link) && link.email === user?.email && (link.server ?? serverUrl) === serverUrl;

/** A link for someone else stays, because signing out is the way to accept it. */
export const forgetInviteLinkOf = (account) => isLinkFor(opened, account) && forgetInviteLink();

/** `{code, email, server?}` from the invite link that opened the app, or null. */
export const useInviteLink = () => useSyncExternalStore(subscribe, () => opened);
