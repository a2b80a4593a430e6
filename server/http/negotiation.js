import contentDisposition from 'content-disposition';
import Negotiator from 'negotiator';
import { LANGUAGES } from '#core';

/** The query's `lang`, or else the best of the browser's. */
export const languageOf = (request) =>
  LANGUAGES.find((code) => code === request.query?.lang) ??
  new Negotiator(request).language(LANGUAGES) ??
  'en';

export const prefersHtml = (request) =>
  new Negotiator(request).mediaType(['application/json', 'text/html']) === 'text/html';

// Old clients read only the ASCII name; the library's own stand-in for it holds question marks.
export const attachment = (name, type = 'attachment') =>
  contentDisposition(name, { type, fallback: name.replace(/[^ -~]/g, '_') });
