const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
// With these, one text could turn its neighbour round.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

class Markup extends String {}

const write = (value) => {
  if (Array.isArray(value)) return value.map(write).join('');
  if (value instanceof Markup) return String(value);
  return String(value || '')
    .replace(DIRECTION_CONTROLS, '')
    .replace(/[&<>"']/g, (character) => ESCAPES[character]);
};

/** A template whose values are text unless `html` made them. Lists are joined; falsy values vanish. */
export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + write(values[index])).join(''));

/** The project's own text, which goes in as it is. */
export const trusted = (text) => new Markup(text);
