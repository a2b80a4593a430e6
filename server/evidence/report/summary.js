import { sealWords, summaryWords } from '#core';
import { sha256 } from '../../checksums.js';
import { issuerFacts } from '../issuer.js';
import {
  columns,
  columnWidth,
  facts,
  inRows,
  layered,
  moved,
  panel,
  rule,
  space,
  stack,
  text,
} from './boxes.js';
import { letterhead } from './letterhead.js';
import { BODY, muted, SEAL_TONES, TEXT, tinted, TONES } from './style.js';

const GAP = 10;
export const spaced = (box) => stack([box, space(12)]);

export const sealBanner = (context) => {
  const { evidence, t } = context;
  const tone = SEAL_TONES[evidence.seal.state];
  const { title, body, damage } = sealWords(evidence, context);
  const sentences = evidence.seal.state === 'sealed' ? `${body} ${t('allIntact')}` : body;
  return panel(tone, BODY.width, 11, (width) =>
    stack(
      [
        text(title, tinted(TEXT.heading, tone.ink), width),
        text(sentences, tinted(TEXT.body, tone.ink), width),
        ...damage.map((line) => text(line, tinted(TEXT.item, TONES.bad.ink), width)),
      ],
      3,
    ),
  );
};

const whoAndWhen = ({ people, times }, { evidence, t }) => {
  const rows = [...people.map((row) => [...row, TEXT.item]), ...times];
  const zone = text(t('trail.timesIn', evidence.turnover), muted(TEXT.small));
  return stack([facts(rows, TEXT.body, BODY.width, 2), zone], 5);
};

const tiles = (figures) => {
  const width = columnWidth(figures.length, GAP);
  const tile = ([label, figure]) =>
    panel(TONES.plain, width, 7, (inner) =>
      stack([text(figure, TEXT.figure, inner), text(label, muted(TEXT.small), inner)]),
    );
  return columns(figures.map(tile), width + GAP);
};

const bullets = (lines, t) => {
  const bullet = (line) =>
    layered(text('•', TEXT.body), moved(text(line, TEXT.body, BODY.width - GAP), GAP));
  return stack([text(t('trail.remarks.title'), TEXT.item), ...lines.map(bullet)], 2);
};

const contents = (bookmarks, t) => {
  const width = columnWidth(2, 3 * GAP);
  const entry = ({ title, page }) =>
    layered(
      text(title, TEXT.note, width - 50),
      text(t('contents.page', { page }), muted(TEXT.note), width, 1),
    );
  const rows = inRows(bookmarks, 2).map((row) =>
    stack([columns(row.map(entry), width + 3 * GAP), space(3)]),
  );
  return [stack([text(t('contents.title'), TEXT.item), space(3)]), ...rows, space(11)];
};

export const identifiers = ({ evidence, verdict, manifest, issuer, t, timeOf }) => {
  const { signatureValid, keyFingerprint, checkedAt } = verdict;
  const rows = [
    ...issuerFacts(issuer, { t }),
    [t('check.made'), timeOf(checkedAt)],
    [t('check.turnover'), evidence.turnover.id, TEXT.hash],
    signatureValid && [t('check.manifest'), sha256(manifest), TEXT.hash],
    signatureValid && [t('check.key'), keyFingerprint, TEXT.hash],
  ];
  return stack([rule(), facts(rows, TEXT.small, BODY.width, 1)], 4);
};

/** The opening page: what a reader with one minute needs. */
export const summary = (context, bookmarks) => {
  const { evidence, t } = context;
  const words = summaryWords(evidence.summary, context);
  const parts = [
    letterhead(t('title'), context),
    sealBanner(context),
    whoAndWhen(words, context),
    tiles(words.figures),
    words.remarks.length > 0 && bullets(words.remarks, t),
  ];
  return [...parts.filter(Boolean).map(spaced), ...contents(bookmarks, t), identifiers(context)];
};
