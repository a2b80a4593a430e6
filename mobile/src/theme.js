export const colors = {
  page: '#f8fafc',
  card: '#ffffff',
  border: '#e2e8f0',
  fieldBorder: '#d1d5db',
  chipBorder: '#cbd5e1',
  well: '#f1f5f9',
  grey: '#e5e7eb',
  ink: '#0f172a',
  body: '#475569',
  muted: '#64748b',
  accent: '#0284c7',
  accentStrong: '#0369a1',
  accentSoft: '#eff6ff',
  accentBorder: '#38bdf8',
  unread: '#f8fbff',
  unreadBorder: '#93c5fd',
  success: '#15803d',
  danger: '#dc2626',
  dangerStrong: '#b91c1c',
  onDark: '#ffffff',
  dark: '#000000',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export const pillTones = {
  green: { fill: '#dcfce7', text: '#15803d' },
  yellow: { fill: '#fef9c3', text: '#a16207' },
  red: { fill: '#fee2e2', text: '#b91c1c' },
  grey: { fill: '#e2e8f0', text: '#334155' },
  blue: { fill: '#e0f2fe', text: '#0369a1' },
};

export const bannerTones = {
  success: { fill: '#f0fdf4', border: '#bbf7d0', text: '#166534', icon: 'checkmark-circle' },
  warning: { fill: '#fffbeb', border: '#fde68a', text: '#92400e', icon: 'warning' },
  error: { fill: '#fef2f2', border: '#fecaca', text: '#991b1b', icon: 'alert-circle' },
  info: { fill: '#eff6ff', border: '#bfdbfe', text: '#1d4ed8', icon: 'information-circle' },
};

export const space = { xs: 4, sm: 8, gap: 10, md: 12, page: 16, lg: 24 };
export const radius = { control: 8, card: 12, photo: 14, round: 999 };
export const TAP_SIZE = 44;
export const PAGE_WIDTH = 720;

export const type = {
  hero: { fontSize: 28, fontWeight: '800', color: colors.ink },
  title: { fontSize: 22, fontWeight: '800', color: colors.ink },
  section: { fontSize: 18, fontWeight: '800', color: colors.ink },
  cardTitle: { fontSize: 16, fontWeight: '700', color: colors.ink },
  body: { fontSize: 15, color: colors.body },
  label: { fontSize: 14, fontWeight: '500', color: colors.ink },
  meta: { fontSize: 13, color: colors.muted },
  error: { fontSize: 13, color: colors.dangerStrong },
};

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.gap },
  centred: { textAlign: 'center' },
  pressed: { opacity: 0.7 },
  // The content of a page, or of a list that is the page.
  column: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    padding: space.page,
    gap: space.gap,
  },
  field: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
};
