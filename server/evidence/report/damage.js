import { describeSpan, photoWords, shapeOf } from '#core';
import { sha256 } from '../../checksums.js';
import { issuerFacts } from '../issuer.js';
import {
  columns,
  columnWidth,
  facts,
  flowing,
  inRows,
  layered,
  moved,
  notice,
  panel,
  rule,
  space,
  stack,
  text,
  textWidth,
} from './boxes.js';
import { closing } from './closing.js';
import { letterhead, statementPanel } from './letterhead.js';
import { framePages, lacksGlyph, paginate } from './pages.js';
import { photoFacts, picture } from './photo.js';
import { BODY, COLORS, muted, SEAL_TONES, TEXT, tinted, TONES } from './style.js';

export const DAMAGE_LIMITS = { pages: 2, bytes: 1_000_000 };

const GAP = 10;

// From the roomiest down. `lead` is the row that begins with the "before".
const DENSITIES = [
  { lead: { count: 2, height: 250 }, further: { count: 3, height: 150 }, words: TEXT.lead },
  { lead: { count: 3, height: 225 }, further: { count: 3, height: 150 }, words: TEXT.lead },
  { lead: { count: 3, height: 170 }, further: { count: 4, height: 110 }, words: TEXT.note },
  { lead: { count: 3, height: 126 }, further: { count: 4, height: 70 }, words: TEXT.tiny },
];

const spaced = (box) => stack([box, space(GAP)]);

const sealTitle = (state, t) =>
  t(state === 'partly' ? 'damage.partly' : `trail.seal.${state}.title`);

const story = ({ damage: { issue, item, before, beforeItem }, t, timeOf, nameOf }) => {
  const { createdAt, createdBy, title } = issue;
  const gap = Date.parse(createdAt) - Date.parse(before?.capturedAt);
  const { state, reviewerId, reviewedAt } = before?.source.turnover ?? {};
  const sentences = [
    t('damage.reported', { name: nameOf(createdBy), time: timeOf(createdAt) }),
    gap >= 0 && t('damage.earlier', { span: describeSpan(gap, t) }),
    beforeItem &&
      state === 'approved' &&
      t('damage.approved', { name: nameOf(reviewerId), time: timeOf(reviewedAt) }),
  ];
  return stack(
    [
      text(title, TEXT.heading),
      item && text(`${item.roomName} › ${item.title}`, muted(TEXT.body)),
      ...sentences.filter(Boolean).map((sentence) => text(sentence, TEXT.lead)),
    ],
    1.5,
  );
};

const originOf = (photo, context) => {
  const { damage, isBeforeChosen, t } = context;
  const { name } = photoWords(photo, context);
  if (photo !== damage.before) return name;
  const origin = isBeforeChosen
    ? [t('damage.chosen'), name, photo.title]
    : [t('trail.compare.lastApproved')];
  // A turnover can be approved over a flag, and then its photo may show the damage already.
  const flag = damage.beforeItem?.status === 'flagged' && t('trail.status.flagged');
  return [...origin, flag].filter(Boolean).join(' · ');
};

const label = (photo, width, context) => {
  const { damage, t } = context;
  const when = t(photo === damage.before ? 'damage.before' : 'damage.after');
  const indent = textWidth(when, TEXT.item) + 6;
  const sealStyle = tinted(TEXT.label, SEAL_TONES[photo.sealState].ink);
  const seal = text(sealTitle(photo.sealState, t), sealStyle, width - indent);
  return stack([
    layered(text(when, tinted(TEXT.item, COLORS.accent), width), moved(seal, indent, 2.3)),
    text(originOf(photo, context), TEXT.small, width),
  ]);
};

/** A missing "before" keeps its place, so that nobody takes a damage photo for it. */
const row = (photos, { count, height }, context) => {
  const width = columnWidth(count, GAP);
  const across = (draw, instead = space(0)) =>
    columns(
      photos.map((photo) => (photo ? draw(photo) : instead)),
      width + GAP,
    );
  const wanted = photos.filter(Boolean).map((photo) => width / shapeOf(photo));
  const tall = Math.min(height, Math.max(...wanted));
  const none = notice(context.t('damage.noBefore'), TONES.plain, width, tall);
  const parts = [
    across((photo) => label(photo, width, context)),
    across((photo) => picture(photo, width, tall, context), none),
    across((photo) => photoFacts(photo, width, context)),
  ];
  return spaced(stack(parts, 3));
};

const words = ({ damage: { issue, item }, t, nameOf }, style) => {
  const quote = (title, note) => {
    const [first, ...rest] = flowing(t('trail.quoted', { text: note }), style);
    return [stack([text(title, muted(TEXT.label)), first], 2), ...rest, space(GAP)];
  };
  return [
    ...(issue.note ? quote(t('damage.words', { name: nameOf(issue.createdBy) }), issue.note) : []),
    ...(item?.note ? quote(t('damage.itemNote'), item.note) : []),
  ];
};

const sealPanel = ({ damage, t }) => {
  const tone = SEAL_TONES[damage.sealState];
  const sentences = [
    t(damage.issue.sealState === 'unsealed' ? 'damage.textToday' : 'damage.textAtSeal'),
    t(damage.sealState === 'broken' ? 'trail.seal.broken.body' : 'damage.seals'),
  ];
  return panel(tone, BODY.width, 8, (width) =>
    stack(
      [
        text(sealTitle(damage.sealState, t), tinted(TEXT.item, tone.ink), width),
        text(sentences.join(' '), tinted(TEXT.note, tone.ink), width),
      ],
      2,
    ),
  );
};

const identifiers = ({ dossiers, issuer, madeAt, t, timeOf }) => {
  const sealed = dossiers.filter(({ verdict }) => verdict.signatureValid);
  const keys = new Set(sealed.map(({ verdict }) => verdict.keyFingerprint));
  const rows = [
    ...issuerFacts(issuer, { t }),
    [t('check.made'), timeOf(madeAt)],
    ...sealed.flatMap(({ verdict, manifest }) => [
      [t('trail.seal.sealed.title'), timeOf(verdict.sealedAt)],
      [t('check.manifest'), sha256(manifest), TEXT.hash],
    ]),
    ...[...keys].map((key) => [t('check.key'), key, TEXT.hash]),
  ];
  return stack([rule(), facts(rows, TEXT.small, BODY.width, 1)], 4);
};

/** `isAtAGlance` says that page 1 has the first three photos and the beginning of the words. */
const arrange = (context, { lead, further, words: style }) => {
  const { damage, home, t } = context;
  const photos = [damage.before, ...damage.after];
  const count = Math.min(lead.count, photos.length);
  const rows = inRows(photos.slice(count), further.count).map((some) =>
    row(some, further, context),
  );
  const near = count < 3 ? 1 : 0;
  const [firstWords, ...moreWords] = words(context, style);
  const glance = [
    spaced(letterhead(t('damage.title'), context)),
    spaced(story(context)),
    ...[statementPanel(context)].filter(Boolean).map(spaced),
    row(photos.slice(0, count), { ...lead, count }, context),
    ...rows.slice(0, near),
    firstWords,
  ].filter(Boolean);
  const boxes = [...glance, ...moreWords, ...rows.slice(near), spaced(sealPanel(context))];
  const smallPrint = [
    `${t('trail.timesIn', home)} ${t('damage.hashes')}`,
    damage.removedPhotos > 0 && t('damage.removed', { total: damage.removedPhotos }),
  ];
  const end = closing(smallPrint, identifiers(context), context, boxes.some(lacksGlyph));
  const pages = paginate([...boxes, end]);
  return { pages, isAtAGlance: pages[0].length >= glance.length };
};

/** The damage report as pages: before beside after, the words, and which parts are sealed. */
export const layOutDamageReport = (dossier, wording) => {
  const context = { ...dossier, ...wording };
  const { sealState } = dossier.damage;
  let layout;
  for (const density of DENSITIES) {
    layout = arrange(context, density);
    if (layout.isAtAGlance && layout.pages.length <= DAMAGE_LIMITS.pages) break;
  }
  const warning = sealState === 'broken' && SEAL_TONES.broken;
  return framePages(layout.pages, { state: sealTitle(sealState, wording.t), warning }, context);
};
