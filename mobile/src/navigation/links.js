import { ACCOUNT_ROUTES, SIGNED_OUT_ROUTES, TAB_ROUTES, WORKSPACE_ROUTES } from './routes';
import { APP_SCHEME } from '../utils/inviteLink';

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, screens }) => [name, screens ? { path, screens } : path]),
  );

/** `home` is the screen that a linked or reloaded one goes back to. */
const linksAbove = (home) => ({
  prefixes: [APP_SCHEME],
  config: {
    initialRouteName: home,
    screens: {
      Main: { screens: pathsOf(TAB_ROUTES) },
      ...pathsOf([...SIGNED_OUT_ROUTES, ...WORKSPACE_ROUTES, ...ACCOUNT_ROUTES]),
    },
  },
});

const [IN_WORKSPACE, WITHOUT_WORKSPACE] = ['Main', 'Workspaces'].map(linksAbove);

export const deepLinksFor = ({ status, member }) =>
  status === 'signedIn' && !member ? WITHOUT_WORKSPACE : IN_WORKSPACE;
