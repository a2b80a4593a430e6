import { BODY, COLORS, muted, TEXT, tinted } from './style.js';
import { breakLines, drawable, widthOf } from './type.js';

// A box is `{height, marks}`: lines, rectangles and photos, placed from its top left corner.
// The report is laid out in boxes before anything is drawn, so that it can be fitted to its limits.

const LINE_HEIGHT = 1.27;
const ROOM_FOR_HEADING = 60;

export const space = (height) => ({ height, marks: [] });

export const moved = ({ height, marks }, x, y = 0) => ({
  height: height + y,
  marks: marks.map((mark) => ({ ...mark, x: mark.x + x, y: mark.y + y })),
});

export const layered = (...boxes) => ({
  height: Math.max(0, ...boxes.map((box) => box.height)),
  marks: boxes.flatMap((box) => box.marks),
});

/** Boxes from top to bottom. Falsy entries are skipped. */
export const stack = (boxes, gap = 0) => {
  let top = 0;
  const placed = boxes.filter(Boolean).map((box) => {
    const at = moved(box, 0, top);
    top = at.height + gap;
    return at;
  });
  return layered(...placed);
};

/** Boxes from left to right, `step` apart. */
export const columns = (boxes, step) =>
  layered(...boxes.map((box, index) => moved(box, index * step)));

export const columnWidth = (count, gap) => (BODY.width - gap * (count - 1)) / count;

export const textWidth = (content, style) => widthOf(drawable(content, style), style);

/** `align` is 0 for left, 0.5 for centre and 1 for right. */
export const text = (content, style, width = BODY.width, align = 0) => {
  const lines = breakLines(drawable(content, style), style, width);
  const step = style.size * LINE_HEIGHT;
  return {
    height: lines.length * step,
    marks: lines.map((line, index) => ({
      kind: 'line',
      text: line,
      style,
      x: align && (width - widthOf(line, style)) * align,
      y: index * step,
    })),
  };
};

/** A text as a box for each line, so that a page may end anywhere in it. */
export const flowing = (content, style) =>
  text(content, style).marks.map((mark) => ({
    height: style.size * LINE_HEIGHT,
    marks: [{ ...mark, y: 0 }],
  }));

export const rectangle = (width, height, fill, radius = 0) => ({
  height,
  marks: [{ kind: 'rectangle', x: 0, y: 0, width, height, fill, radius }],
});

export const rule = () => rectangle(BODY.width, 0.5, COLORS.border);

/** `fill(innerWidth)` makes the content. */
export const panel = (tone, width, padding, fill) => {
  const content = moved(fill(width - 2 * padding), padding, padding);
  return layered(rectangle(width, content.height + padding, tone.fill, 5), content);
};

/** Stands where a photo would be, and says why there is none. */
export const notice = (message, tone, width, height) => {
  const words = text(message, tinted(TEXT.note, tone.ink), width - 16, 0.5);
  const top = Math.max(0, height - words.height) / 2;
  return layered(rectangle(width, height, tone.fill, 3), moved(words, 8, top));
};

/** A title with a coloured label at the right edge. */
export const labelled = (title, style, label, tone) => {
  const width = textWidth(label, TEXT.label) + 14;
  const words = text(label, tinted(TEXT.label, tone.ink), width, 0.5);
  const pill = layered(rectangle(width, 12.5, tone.fill, 6), moved(words, 0, 1.8));
  return layered(text(title, style, BODY.width - width - 8), moved(pill, BODY.width - width));
};

/** `[label, value, valueStyle?]` rows. Values go under their labels where the column is narrow. */
export const facts = (entries, style, width, gap = 0) => {
  const rows = entries.filter(Boolean);
  const widest = (cells) => Math.max(...cells);
  const indent = widest(rows.map(([label]) => textWidth(label, style))) + style.size * 0.7;
  const values = widest(rows.map(([, value, own = style]) => textWidth(value, own)));
  const beside = indent + values <= width || indent < width / 3;
  const row = ([label, value, own = style]) => {
    const name = text(label, muted(style), width);
    if (!beside) return stack([name, text(value, own, width)]);
    return layered(name, moved(text(value, own, width - indent), indent, style.size - own.size));
  };
  return stack(rows.map(row), gap);
};

/** A section's boxes under its heading, which stays on a page with the first of them. */
export const section = function* (title, intro, ...parts) {
  let heading = stack([text(title, TEXT.heading), intro && text(intro, muted(TEXT.note))], 2);
  for (const part of parts) {
    for (const box of part) {
      yield heading ? { ...stack([space(4), heading, box], 6), bookmark: title } : box;
      heading = null;
    }
  }
};

/** The boxes as one, so that they share a page, unless no page could hold them all. */
export const together = (boxes) => {
  const whole = stack(boxes);
  return whole.height <= BODY.height - ROOM_FOR_HEADING ? [whole] : boxes.filter(Boolean);
};

/** Like `map`, but each box is made only when it is asked for. */
export const eachAs = function* (things, toBox) {
  for (const [index, thing] of things.entries()) yield toBox(thing, index);
};

export const inRows = (cells, count) =>
  Array.from({ length: Math.ceil(cells.length / count) }, (_, row) =>
    cells.slice(row * count, (row + 1) * count),
  );
