import { createRequire } from 'node:module';
import bidiFactory from 'bidi-js';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const fontFile = (name) => resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

export const FONT_FILES = {
  regular: fontFile('DejaVuSansCondensed'),
  bold: fontFile('DejaVuSansCondensed-Bold'),
  mono: fontFile('DejaVuSansMono'),
};

export const STAND_IN = '□';

const faces = {};
const faceOf = (font) => (faces[font] ??= openSync(FONT_FILES[font]));

const advances = { regular: new Map(), bold: new Map(), mono: new Map() };

/** A character's width at size 1, or null if the font lacks it. */
const advanceOf = (character, font) => {
  const known = advances[font];
  if (!known.has(character)) {
    const face = faceOf(font);
    const glyph = face.glyphForCodePoint(character.codePointAt(0));
    // Only hits are kept, so that users' text cannot grow the map past the font's size.
    if (!glyph?.id) return null;
    known.set(character, glyph.advanceWidth / face.unitsPerEm);
  }
  return known.get(character);
};

// Includes the direction overrides with which one text could disguise its neighbour.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;

/** One line of text, with a stand-in for each character that the font cannot draw. */
export const drawable = (text, { font }) =>
  text
    .replace(INVISIBLE, '')
    .replace(/[^\S\u00a0]+/g, ' ')
    .replace(/[^ -~]/gu, (character) =>
      advanceOf(character, font) === null ? STAND_IN : character,
    );

/** Kerning is left out: it is slow to work out, and only narrows a line. */
export const widthOf = (text, { font, size }) => {
  let width = 0;
  for (const character of text) width += advanceOf(character, font);
  return width * size;
};

/** Breaks drawable text at spaces, and within a word that is wider than a line. */
export const breakLines = (text, style, width) => {
  const pieces = text
    .split(/(?<= )/)
    .flatMap((word) => (widthOf(word.trimEnd(), style) > width ? [...word] : word));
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

export const drawLine = (doc, { text, style, x, y }) => {
  doc.font(style.font).fontSize(style.size).fillColor(style.color);
  if (!RIGHT_TO_LEFT.test(text)) {
    doc.text(text, x, y, { lineBreak: false });
    return;
  }
  // With `features`, PDFKit shapes a run as a whole instead of word by word.
  const options = { lineBreak: false, features: [] };
  let left = x;
  for (const run of directionRuns(text)) {
    doc.text(run, left, y, options);
    left += doc.widthOfString(run, options);
  }
};
