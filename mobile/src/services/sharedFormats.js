import { isDeviceFull, SyncError } from '../utils/syncError';

/** `ending` is the marker within the last bytes of a complete file. */
export const SHARED_FORMATS = {
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', ending: '%%EOF' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive', ending: 'PK\x05\x06' },
};

// A phone's downloader tells only the status of a refusal, not its body.
const CODE_OF_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  429: 'too_many_attempts',
  500: 'server_error',
};

export const shareFailure = ({ status, cause } = {}) => {
  const code = isDeviceFull(cause) ? 'device_full' : CODE_OF_STATUS[status];
  return new SyncError(code ?? 'server_unreachable', { cause });
};
