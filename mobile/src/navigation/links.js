import { ACCOUNT_ROUTES, SIGNED_OUT_ROUTES, TAB_ROUTES, WORKSPACE_ROUTES } from './routes';
import { APP_SCHEME } from '../utils/inviteLink';

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, screens }) => [name, screens ? { path, screens } : path]),
  );

export const deepLinks = {
  prefixes: [APP_SCHEME],
  config: {
    // A linked or reloaded screen still has somewhere to go back to.
    initialRouteName: 'Main',
    screens: {
      Main: { screens: pathsOf(TAB_ROUTES) },
      ...pathsOf([...SIGNED_OUT_ROUTES, ...WORKSPACE_ROUTES, ...ACCOUNT_ROUTES]),
    },
  },
};
