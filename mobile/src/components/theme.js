import { fonts } from '@/platform/fonts';

export const palette = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  inset: '#F1F3F5',
  line: '#E5E7EB',
  // The edge of a control must show in glare, which `line` does not.
  edge: '#868E99',
  ink: '#0A0A0A',
  quiet: '#4B5563',
  accent: '#0033A0',
  scrim: 'rgba(10, 10, 10, 0.6)',
};

export const tones = {
  green: { ink: '#047857', fill: '#ECFDF5', icon: 'checkmark-circle' },
  amber: { ink: '#92400E', fill: '#FFFBEB', icon: 'warning' },
  red: { ink: '#B91C1C', fill: '#FEF2F2', icon: 'close-circle' },
  blue: { ink: '#1D4ED8', fill: '#EFF6FF', icon: 'information-circle' },
  grey: { ink: palette.quiet, fill: palette.inset, icon: 'information-circle-outline' },
  light: { ink: palette.card, fill: palette.ink },
};

/** A verdict is read at arm's length, where the amber and red inks look alike. */
export const signals = {
  green: { ink: palette.card, fill: tones.green.ink },
  amber: { ink: palette.ink, fill: '#FBBF24' },
  red: { ink: palette.card, fill: tones.red.ink },
};

export const space = { hair: 4, tight: 8, gap: 12, gutter: 16, wide: 24 };
export const corner = { badge: 4, control: 8, card: 12 };
export const TARGET = 48;
export const COLUMN = 560;
export const WIDE = 900;

const face = (font, fontSize, lineHeight, more) => ({
  ...font,
  fontSize,
  lineHeight,
  color: palette.ink,
  ...more,
});

export const lettering = {
  title: face(fonts.bold, 28, 34, { letterSpacing: -0.5 }),
  heading: face(fonts.bold, 18, 24),
  strong: face(fonts.bold, 16, 22),
  body: face(fonts.regular, 16, 22),
  aside: face(fonts.regular, 14, 20, { color: palette.quiet }),
  caption: face(fonts.bold, 12, 16, {
    color: palette.quiet,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  }),
  figure: face(fonts.mono, 26, 32),
  mono: face(fonts.mono, 16, 22),
  label: face(fonts.mono, 14, 22, { color: palette.quiet }),
  tiny: face(fonts.mono, 12, 16, { color: palette.quiet }),
};

export const outline = (borderColor, borderRadius) => ({
  borderWidth: 1,
  borderColor,
  borderRadius,
});
export const tinted = (tone) => ({
  borderColor: tones[tone].ink,
  backgroundColor: tones[tone].fill,
});
export const centred = { alignItems: 'center', justifyContent: 'center' };
