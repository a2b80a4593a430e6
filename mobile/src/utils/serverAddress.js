import * as z from 'zod';

/** A server's origin, from what people type: no scheme, capitals, a trailing slash or a path. */
export const serverAddress = z
  .string()
  .trim()
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'server_address' }))
  .transform((address) => new URL(address).origin);

export const hostOf = (serverUrl) => new URL(serverUrl).host;
