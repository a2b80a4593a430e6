import { describeNote, LIMITS, photoWords, sealWords, summaryWords } from '#core';
import { sha256 } from '../checksums.js';
import { issuerFacts } from '../evidence/issuer.js';
import { framed, LANGUAGE_LINKS } from './frame.js';
import { html } from './html.js';
import { photosShownOf } from './photos.js';

// A door code may be in any sentence that someone typed, so of users' text only names are shown: no
// instruction, N/A reason, cleaner's note, reviewer's note or issue.

const fact = ([label, value]) =>
  html`<dt>${label}</dt>
    <dd>${value}</dd>`;
const facts = (pairs) => html`<dl>${pairs.filter(Boolean).map(fact)}</dl>`;
const hashFact = (label, hash) => [label, html`<code>${hash}</code>`];
const note = (text) => html`<p class="note">${text}</p>`;

const sealCheck = (context) => {
  const { evidence, t } = context;
  const { state } = evidence.seal;
  const { title, body, damage } = sealWords(evidence, context);
  const lines = [body, ...damage, state === 'sealed' && t('link.intact')].filter(Boolean);
  return html`<section class="card ${state}">
    <h2>${title}</h2>
    ${lines.map((line) => html`<p>${line}</p>`)}
  </section>`;
};

const summary = (context) => {
  const { evidence, issuer, t } = context;
  // That remark points to photos which the page does not have.
  const { later, ...remarksShown } = evidence.summary.remarks;
  const { people, times, figures, remarks } = summaryWords(
    { ...evidence.summary, remarks: remarksShown },
    context,
  );
  const timeFact = (name) => times[Object.keys(evidence.summary.times).indexOf(name)];
  const [issuedBy] = issuerFacts(issuer, context);
  return html`<section class="card">
    ${facts([issuedBy, ...people, timeFact('finished'), timeFact('approved')])}
    <p class="quiet">${t('trail.timesIn', evidence.turnover)}</p>
    <details>
      <summary>${t('link.details')}</summary>
      ${facts([...times, ...figures])}
    </details>
    ${
      remarks.length > 0 &&
      html`<h2>${t('trail.remarks.title')}</h2>
        <ul>
          ${remarks.map((remark) => html`<li>${remark}</li>`)}
        </ul>`
    }
  </section>`;
};

const figure = (photo, context) => {
  const { link, t } = context;
  const words = photoWords(photo, context);
  const original = `/shared/${link.token}/photos/${photo.id}`;
  const picture = html`<a href="${original}">
    <img
      src="${original}?size=thumb"
      alt="${words.name}: ${words.title}"
      width="${photo.fileWidth ?? photo.width}"
      height="${photo.fileHeight ?? photo.height}"
      loading="lazy"
    />
  </a>`;
  return html`<figure>
    ${words.absence ? note(words.absence) : picture}
    <figcaption>
      <p class="row">
        <span class="kind">${[words.name, ...words.tags].join(' · ')}</span>
        ${!words.absence && html`<a href="${original}" download>${t('link.download')}</a>`}
      </p>
      ${photo.notes.map((code) => note(describeNote(code, photo, t)))}
      ${facts([...words.facts, hashFact('SHA-256', photo.sha256)])}
    </figcaption>
  </figure>`;
};

const itemCard = (item, context) => {
  const { t } = context;
  // A verdict overwrites the status, and must not hide that nothing was done.
  const outcome = { na: 'na', undone: 'pending' }[item.outcome];
  const statuses = [...new Set([outcome, item.status])].filter(Boolean);
  const pill = (status) => html`<span class="pill ${status}">${t(`trail.status.${status}`)}</span>`;
  return html`<article class="card">
    <div class="row">
      <h3>${item.title}</h3>
      <p>${statuses.map(pill)}</p>
    </div>
    ${photosShownOf(item).map((photo) => figure(photo, context))}
    ${!item.result && html`<p class="quiet">${t('trail.noPhoto')}</p>`}
  </article>`;
};

const room = ({ name, items }, context) =>
  html`<section class="room">
    <h2>${name}</h2>
    ${items.map((item) => itemCard(item, context))}
  </section>`;

const about = (context) => {
  const { link, issuer, verdict, manifest, t, timeOf } = context;
  return html`<section class="card room">
    <h2>${t('link.about')}</h2>
    ${['leftOut', 'times', 'originals', 'seal'].map((key) => html`<p>${t(`link.${key}`)}</p>`)}
    ${facts([
      ...issuerFacts(issuer, context),
      verdict.signatureValid && hashFact(t('check.key'), verdict.keyFingerprint),
      verdict.signatureValid && hashFact(t('check.manifest'), sha256(manifest)),
      [t('link.checkedAt'), timeOf(verdict.checkedAt)],
      [t('link.endsAt'), timeOf(link.expiresAt)],
    ])}
  </section>`;
};

/** `context` is a dossier and its wording, with the `link` and the `issuer`. */
export const evidencePage = (context) => {
  const { evidence, language, t } = context;
  const { propertyName, address } = evidence.turnover;
  return framed(language, t('link.title'), [
    html`<header>
      <p class="kind">${t('link.title')}</p>
      <h1>${propertyName}</h1>
      ${address && html`<p>${address}</p>`}
    </header>`,
    sealCheck(context),
    summary(context),
    evidence.rooms.map((each) => room(each, context)),
    about(context),
    LANGUAGE_LINKS,
  ]);
};

/** It does not say whether a link ever existed. */
export const refusalPage = (code, { language, t }) => {
  const reason = { not_found: 'ended', too_many_attempts: 'busy' }[code] ?? 'failed';
  return framed(
    language,
    t('link.title'),
    html`<h1>${t(`link.${reason}.title`)}</h1>
      <p>${t(`link.${reason}.body`, LIMITS)}</p>`,
  );
};
