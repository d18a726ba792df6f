export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { small: 10, control: 14, card: 18, bubble: 20, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  minMultilineInput: 104,
  maxMultilineInput: 208,
  iconTile: 34,
  avatar: 48,
  logButton: 58,
  tabBar: 66,
  emptyStateIcon: 96,
};

export const shadows = {
  primary: { boxShadow: '0 8px 20px rgba(124, 58, 237, 0.32)' },
  floating: { boxShadow: '0 8px 24px rgba(2, 6, 23, 0.18)' },
};

export const motion = { durationMs: 240 };

/** The text-size limit of headers, which do not scroll and so must leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const textStyles = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  lead: { fontSize: 18, lineHeight: 26 },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  entry: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
