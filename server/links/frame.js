import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '#core';
import { html, trusted } from './html.js';

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

/** For every reply under a link: it runs no script, is not indexed, and tells nobody its address. */
export const LINK_HEADERS = {
  'content-security-policy': [
    `default-src 'none'`,
    `img-src 'self' data:`,
    `style-src 'sha256-${STYLE_HASH}'`,
    `base-uri 'none'`,
    `form-action 'none'`,
    `frame-ancestors 'none'`,
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow, noarchive',
};

const languageLink = (code) => {
  const name = new Intl.DisplayNames(code, { type: 'language' }).of(code);
  return html`<a href="?lang=${code}" lang="${code}">${name}</a>`;
};

export const LANGUAGE_LINKS = html`<nav>${LANGUAGES.map(languageLink)}</nav>`;

/** A whole page as text. Chat apps show a link's `title` to everyone who sees the message. */
export const framed = (language, title, content) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex, nofollow" />
          <meta name="referrer" content="no-referrer" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          ${trusted(`<style>${STYLE}</style>`)}
        </head>
        <body>
          <main>${content}</main>
        </body>
      </html>`,
  );
