/** `ending` is the marker within the last bytes of a complete file. */
export const SHARED_FORMATS = {
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg', ending: '\xff\xd9' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', ending: '%%EOF' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive', ending: 'PK\x05\x06' },
};
