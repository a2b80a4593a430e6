// Hermes has no timezones of its own. These are missing on a phone that was last updated in 2021.
const UNLISTED = ['Europe/Kyiv', 'America/Ciudad_Juarez', 'America/Coyhaique'];

Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(DateTimeFormat, [locale, options]) {
    if (UNLISTED.includes(options?.timeZone)) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  },
});
