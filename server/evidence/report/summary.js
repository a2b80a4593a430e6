import { countEvidence } from '#core';
import { isDamaged } from '../dossier.js';
import { sha256 } from '../../checksums.js';
import { describeSeal } from '../wording.js';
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
import { BODY, COLORS, muted, SEAL_TONES, TEXT, tinted, TONES } from './style.js';

const GAP = 10;
const spaced = (box) => stack([box, space(14)]);

const damageLines = ({ record, later, t }) => {
  const damaged = [...record.photos, ...later.photos].filter(isDamaged);
  return ['changed', 'missing']
    .map((status) => [status, damaged.filter((photo) => photo.status === status).length])
    .filter(([, total]) => total > 0)
    .map(([status, total]) => t(`remarks.${status}`, { total }));
};

const sealBanner = (context) => {
  const tone = SEAL_TONES[context.sealState];
  const { title, body } = describeSeal(context, context);
  return panel(tone, BODY.width, 11, (width) =>
    stack(
      [
        text(title, tinted(TEXT.heading, tone.ink), width),
        text(body, tinted(TEXT.body, tone.ink), width),
        ...damageLines(context).map((line) => text(line, tinted(TEXT.item, TONES.bad.ink), width)),
      ],
      3,
    ),
  );
};

const whoAndWhen = ({ record: { turnover, photos }, t, time, nameOf }) => {
  const shots = photos
    .filter((photo) => photo.kind === 'item' && photo.uploadedAt)
    .map((photo) => photo.capturedAt)
    .sort();
  const moment = (key, iso) => iso && [t(key), time(iso)];
  const rows = [
    [t('trail.cleaner'), nameOf(turnover.cleanerId), TEXT.item],
    turnover.reviewerId && [t('trail.reviewer'), nameOf(turnover.reviewerId), TEXT.item],
    moment('due', turnover.dueAt),
    moment('started', turnover.startedAt),
    moment('firstPhoto', shots[0]),
    moment('lastPhoto', shots.at(-1)),
    moment('finished', turnover.submittedAt),
    moment('approved', turnover.sealedAt && turnover.reviewedAt),
    moment('cancelled', turnover.cancelledAt),
  ];
  const zone = text(t('trail.timesIn', turnover), muted(TEXT.small));
  return stack([facts(rows, TEXT.body, BODY.width, 3), zone], 5);
};

const figures = (counts, t) => {
  const width = columnWidth(4, GAP);
  const tile = (key) =>
    panel(TONES.plain, width, 8, (inner) =>
      stack([
        text(String(counts[key]), TEXT.figure, inner),
        text(t(`trail.count.${key}`), muted(TEXT.note), inner),
      ]),
    );
  return columns(['items', 'withPhoto', 'notApplicable', 'flagged'].map(tile), width + GAP);
};

const remarks = ({ record, later, t }, { replaced, neverArrived, capturedOffline }) => {
  const totals = {
    rounds: record.turnover.round > 1 && record.turnover.round,
    pending: record.items.filter((item) => item.status === 'pending').length,
    replaced,
    neverArrived,
    capturedOffline,
    noted: record.photos.filter((p) => p.notes.some((code) => code !== 'captured_offline')).length,
    issues: later.issues.length,
    later: later.photos.length,
  };
  const lines = [
    record.selfReviewed && t('trail.selfReviewed'),
    ...Object.entries(totals).map(([key, total]) => total && t(`remarks.${key}`, { total })),
  ].filter(Boolean);
  const bullet = (line) =>
    layered(text('•', TEXT.body), moved(text(line, TEXT.body, BODY.width - GAP), GAP));
  return lines.length > 0 && stack([text(t('remarks.title'), TEXT.item), ...lines.map(bullet)], 3);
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

const howToCheck = (context, undrawable) => {
  const { record, manifest, signatureValid, keyFingerprint, checkedAt, t, time } = context;
  const keys = [
    'pairs',
    'times',
    'originals',
    signatureValid && 'limits',
    undrawable && 'undrawable',
  ];
  const identifiers = [
    [t('check.made'), time(checkedAt)],
    [t('check.turnover'), record.turnover.id, TEXT.hash],
    signatureValid && [t('check.manifest'), sha256(manifest), TEXT.hash],
    signatureValid && [t('check.key'), keyFingerprint, TEXT.hash],
  ];
  return stack(
    [
      rule(),
      text(t('check.title'), TEXT.item),
      ...keys.filter(Boolean).map((key) => text(t(`check.${key}`), muted(TEXT.note))),
      facts(identifiers, TEXT.small, BODY.width, 1),
    ],
    4,
  );
};

/** The opening page: what a reader with one minute needs. */
export const summary = (context, { bookmarks, undrawable }) => {
  const { record, t } = context;
  const counts = countEvidence(record);
  const title = stack([
    text(t('title'), tinted(TEXT.item, COLORS.accent)),
    text(record.turnover.propertyName, TEXT.title),
  ]);
  const parts = [
    title,
    sealBanner(context),
    whoAndWhen(context),
    figures(counts, t),
    remarks(context, counts),
  ];
  return [
    ...parts.filter(Boolean).map(spaced),
    ...contents(bookmarks, t),
    howToCheck(context, undrawable),
  ];
};
