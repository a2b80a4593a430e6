import { createRequire } from 'node:module';
import bidiFactory from 'bidi-js';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const fontFile = (name) => resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const FONT_FILES = {
  regular: fontFile('DejaVuSansCondensed'),
  bold: fontFile('DejaVuSansCondensed-Bold'),
  mono: fontFile('DejaVuSansMono'),
};

// Coarse and large, so it is opened only for a character that the others lack.
const FALLBACK_FILE = resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff');

export const STAND_IN = '□';

// Shared by all documents, since unpacking one keeps the thread for up to a third of a second.
const faces = {};
const faceOf = (font) => (faces[font] ??= openSync(FONT_FILES[font] ?? FALLBACK_FILE));

const glyphs = { regular: new Map(), bold: new Map(), mono: new Map() };

/** A character's `{width, isFallback}` at size 1, or null if no font has it. */
const glyphOf = (character, font) => {
  const known = glyphs[font];
  if (!known.has(character)) {
    const codePoint = character.codePointAt(0);
    const name = [font, 'fallback'].find((each) => faceOf(each).hasGlyphForCodePoint(codePoint));
    // Only hits are kept, so that users' text cannot grow the map past the fonts' size.
    if (!name || /\p{C}/u.test(character)) return null;
    const face = faceOf(name);
    const width = face.glyphForCodePoint(codePoint).advanceWidth / face.unitsPerEm;
    known.set(character, { width, isFallback: name !== font });
  }
  return known.get(character);
};

// Includes the direction overrides with which one text could disguise its neighbour.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;

/** One line of text, with a stand-in for each character that no font can draw. */
export const drawable = (text, { font }) =>
  text
    .replace(INVISIBLE, '')
    .replace(/[^\S\u00a0]+/g, ' ')
    .replace(/[^ -~]/gu, (character) => (glyphOf(character, font) ? character : STAND_IN));

/** Kerning is left out: it is slow to work out, and only narrows a line. */
export const widthOf = (text, { font, size }) => {
  let width = 0;
  for (const character of text) width += glyphOf(character, font).width;
  return width * size;
};

const SEGMENTERS = ['word', 'grapheme'].map(
  (granularity) => new Intl.Segmenter('en', { granularity }),
);

/** Breaks drawable text at spaces; failing that between words, as in Thai; failing that in a word. */
export const breakLines = (text, style, width) => {
  const toFit = (piece, [segmenter, ...finer]) => {
    if (widthOf(piece.trimEnd(), style) <= width) return piece;
    if (!segmenter) return [...piece];
    return Array.from(segmenter.segment(piece), ({ segment }) => toFit(segment, finer)).flat();
  };
  const pieces = text.split(/(?<= )/).flatMap((piece) => toFit(piece, SEGMENTERS));
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    if (used > 0 && used + widthOf(piece.trimEnd(), style) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += widthOf(piece, style);
  }
  return lines.map((line) => line.trim());
};

const bidi = bidiFactory();
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

/** A line as runs of one direction each, from left to right. */
const directionRuns = (line) => {
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const runs = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index];
    if (runs.at(-1)?.level !== level) runs.push({ level, from: index, to: index });
    const run = runs.at(-1);
    Object.assign(run, { from: Math.min(run.from, index), to: Math.max(run.to, index) });
  }
  return runs.map(({ level, from, to }) => {
    const text = line.slice(from, to + 1);
    const backwards = level % 2 === 1;
    const characters = [...text].map((c) => (backwards && bidi.getMirroredCharacter(c)) || c);
    // The font engine joins Arabic letters and turns a run round by its script, not its level.
    return (backwards === RIGHT_TO_LEFT.test(text) ? characters : characters.reverse()).join('');
  });
};

const fontRuns = (text, font) => {
  const runs = [];
  for (const character of text) {
    const { isFallback } = glyphOf(character, font) ?? {};
    if (!runs.length || runs.at(-1).isFallback !== isFallback) runs.push({ text: '', isFallback });
    runs.at(-1).text += character;
  }
  return RIGHT_TO_LEFT.test(text) ? runs.reverse() : runs;
};

/** A line's runs from left to right, each in one font and one direction. */
const runsOf = (text, font) =>
  (RIGHT_TO_LEFT.test(text) ? directionRuns(text) : [text]).flatMap((run) => fontRuns(run, font));

const baselineOf = (y, font, size) => y + (size * faceOf(font).ascent) / faceOf(font).unitsPerEm;

/** A line as an SVG path. */
export const outlineOf = ({ text, style: { font, size, color }, x, y }) => {
  const baseline = baselineOf(y, font, size);
  const shapes = [];
  let left = x;
  for (const run of runsOf(text, font)) {
    const face = faceOf(run.isFallback ? 'fallback' : font);
    const scale = size / face.unitsPerEm;
    const { glyphs: shaped, positions } = face.layout(run.text);
    for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
      const at = [left + xOffset * scale, baseline - yOffset * scale];
      shapes.push(shaped[index].path.transform(scale, 0, 0, -scale, ...at).toSVG());
      left += xAdvance * scale;
    }
  }
  return `<path fill="${color}" d="${shapes.join('')}"/>`;
};

export const drawLine = (doc, { text, style: { font, size, color }, x, y }) => {
  const isMixed = RIGHT_TO_LEFT.test(text);
  // With `features`, PDFKit shapes a run as a whole instead of word by word.
  const options = { lineBreak: false, baseline: 'alphabetic', ...(isMixed && { features: [] }) };
  const baseline = baselineOf(y, font, size);
  doc.fontSize(size).fillColor(color);
  let left = x;
  for (const run of runsOf(text, font)) {
    // The fallback has no bold, so its outline is thickened.
    const stroke = run.isFallback && font === 'bold';
    if (stroke)
      doc
        .strokeColor(color)
        .lineWidth(size / 30)
        .lineJoin('round');
    doc.font(faceOf(run.isFallback ? 'fallback' : font));
    doc.text(run.text, left, baseline, { ...options, fill: true, stroke });
    left += doc.widthOfString(run.text, options);
  }
};
