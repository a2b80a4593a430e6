import * as z from 'zod';
import { normaliseServerUrl } from '../sync/accountActions';

export const serverAddress = z.string().transform((typed, context) => {
  try {
    return normaliseServerUrl(typed);
  } catch {
    context.addIssue('server_address');
    return z.NEVER;
  }
});

export const hostOf = (serverUrl) => new URL(serverUrl).host;
