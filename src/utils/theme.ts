// The design tokens. They feed NativeWind, navigation and the charts.

export type ColorScheme = 'light' | 'dark';

/** `fill` carries white text, and is the accent as text on a light ground. `onDark` is that text on a dark ground. */
export const ACCENT_COLORS = {
  indigo: {base: '#6366F1', fill: '#4F46E5', onDark: '#A5B4FC'},
  teal: {base: '#14B8A6', fill: '#0F766E', onDark: '#5EEAD4'},
  blue: {base: '#3B82F6', fill: '#1D4ED8', onDark: '#93C5FD'},
  plum: {base: '#A855F7', fill: '#7E22CE', onDark: '#D8B4FE'},
  rust: {base: '#F97316', fill: '#B43C0B', onDark: '#FDBA74'},
};

const STATUS_COLORS = {
  success: '#10B981',
  danger: '#F43F5E',
  warning: '#F59E0B',
};
const TINT_ALPHA = '1F';

const SHARED_COLORS = {
  ...STATUS_COLORS,
  successTint: STATUS_COLORS.success + TINT_ALPHA,
  dangerTint: STATUS_COLORS.danger + TINT_ALPHA,
  warningTint: STATUS_COLORS.warning + TINT_ALPHA,
  dangerFill: '#BE123C',
  onFill: '#FFFFFF',
  fillShade: '#0F172A38',
};

const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#F1F5F9',
  foreground: '#0F172A',
  muted: '#64748B',
  border: '#DBEAFE',
  chip: '#E2E8F0',
  chipText: '#475569',
  successText: '#047857',
  dangerText: '#BE123C',
  warningText: '#92400E',
  scrim: '#0F172A99',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  foreground: '#F1F5F9',
  muted: '#94A3B8',
  border: '#1E3A8A',
  chip: '#334155',
  chipText: '#CBD5E1',
  successText: '#34D399',
  dangerText: '#FDA4AF',
  warningText: '#FBBF24',
  scrim: '#000000B8',
};

export type ColorName =
  | keyof typeof SHARED_COLORS
  | keyof typeof LIGHT_COLORS
  | 'accent'
  | 'accentFill'
  | 'accentText'
  | 'accentTint';
export type Palette = Record<ColorName, string>;

export function createPalette(
  scheme: ColorScheme,
  accentName: keyof typeof ACCENT_COLORS,
): Palette {
  const {base, fill, onDark} = ACCENT_COLORS[accentName];
  return {
    ...SHARED_COLORS,
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    accent: base,
    accentFill: fill,
    accentText: scheme === 'dark' ? onDark : fill,
    accentTint: base + TINT_ALPHA,
  };
}

export const SHADOWS = {
  card: {boxShadow: '0 2px 8px #0F172A0D'},
  floating: {boxShadow: '0 6px 20px #0F172A38'},
};
