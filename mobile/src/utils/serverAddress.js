import * as z from 'zod';
import { invalidField } from '@rental-checklist/core';

const SERVER_URL = /^(https?:\/\/(?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d+)?)((?:\/[\w.~%-]+)*)\/*$/i;

/** One spelling for each server, since its address names the account's database. */
export const normaliseServerUrl = (url) => {
  const text = String(url).trim();
  const [, origin, path] = SERVER_URL.exec(text.includes('://') ? text : `https://${text}`) ?? [];
  if (!origin) throw invalidField('serverUrl', 'Enter an address such as https://example.com.');
  return origin.toLowerCase() + path;
};

export const serverAddress = z.string().transform((typed, context) => {
  try {
    return normaliseServerUrl(typed);
  } catch {
    context.addIssue('server_address');
    return z.NEVER;
  }
});

export const hostOf = (serverUrl) => new URL(serverUrl).host;
