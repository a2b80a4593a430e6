// Lengths are PDF points, on A4.
export const PAGE = { width: 595, height: 842, margin: 36, top: 38, bottom: 42 };
export const BODY = {
  width: PAGE.width - 2 * PAGE.margin,
  height: PAGE.height - PAGE.top - PAGE.bottom,
};

export const COLORS = {
  ink: '#0f172a',
  body: '#475569',
  accent: '#0369a1',
  border: '#cbd5e1',
  shade: '#f1f5f9',
};

export const TONES = {
  good: { fill: '#dcfce7', ink: '#166534' },
  warning: { fill: '#fef3c7', ink: '#92400e' },
  bad: { fill: '#fee2e2', ink: '#991b1b' },
  plain: { fill: COLORS.shade, ink: '#334155' },
};

export const SEAL_TONES = {
  sealed: TONES.good,
  partly: TONES.plain,
  unsealed: TONES.warning,
  broken: TONES.bad,
};

export const STATUS_TONES = {
  pending: TONES.warning,
  done: TONES.plain,
  na: TONES.warning,
  ok: TONES.good,
  flagged: TONES.bad,
};

const style = (font, size, color = COLORS.ink) => ({ font, size, color });

export const TEXT = {
  title: style('bold', 22),
  figure: style('bold', 20),
  heading: style('bold', 13),
  lead: style('regular', 11.5),
  item: style('bold', 10),
  body: style('regular', 9.5),
  note: style('regular', 8.5),
  label: style('bold', 7.5),
  small: style('regular', 7.5),
  tiny: style('regular', 6.8),
  hash: style('mono', 6.2, COLORS.body),
};

export const tinted = (text, color) => ({ ...text, color });
export const muted = (text) => tinted(text, COLORS.body);
