import { fileURLToPath } from 'node:url';

/** Where `npm run build` puts the web app. */
export const WEB_ROOT = fileURLToPath(new URL('../../dist', import.meta.url));

/** Paths that neither the server nor the service worker answers with the app's page. */
export const API_PATH =
  /^\/(auth|account|invites|sync|photos|turnovers|issues\/[^/]+\/claim\.pdf|shared|health|evidence-key|openapi\.json)([/?]|$)/;

/** Folders whose file names hold a hash of their content. */
export const HASHED_FILE = /^\/?(_expo\/static|assets)\//;

/** Stands in the service worker for the settings that the server writes into the page. */
export const SETTINGS_MARK = '%SETTINGS%';
