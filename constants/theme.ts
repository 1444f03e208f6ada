import type { Band } from '@/domain/bands';
import type { GateState } from '@/domain/gate';

export interface BandColors {
  /** For bars and outlines, never behind text. */
  fill: string;
  text: string;
  tint: string;
}

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED', '#DB2777'] as const;

const SHARED_COLORS = {
  /** Background of filled buttons and chips. */
  accent: '#4F46E5',
  /** Background of a filled button that deletes. */
  destructive: '#B91C1C',
  /** Text and icons on `accent`, `destructive` and the brand gradient. */
  onAccent: '#FFFFFF',
  /** Background of a button on the brand gradient. */
  onAccentSurface: 'rgba(255, 255, 255, 0.18)',
  /** Background of a confirmation message, behind `onAccent` text. */
  toast: '#334155',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8FAFC',
  inset: '#F1F5F9',
  card: '#FFFFFF',
  /** The selected segment of a control on `inset`. */
  raised: '#FFFFFF',
  /** A page diagram before its rendered page appears. */
  paper: '#FFFFFF',
  border: '#E2E8F0',
  handle: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#64748B',
  textOnInset: '#475569',
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.14)',
};

export type ThemeColors = typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  bands: Record<Band, BandColors>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  bands: {
    blocker: { fill: '#EF4444', text: '#B91C1C', tint: '#FEE2E2' },
    review: { fill: '#F59E0B', text: '#92400E', tint: '#FEF3C7' },
    ok: { fill: '#10B981', text: '#047857', tint: '#D1FAE5' },
    oversampled: { fill: '#3B82F6', text: '#1D4ED8', tint: '#DBEAFE' },
    unmeasured: { fill: '#94A3B8', text: '#475569', tint: '#E2E8F0' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: '#000000',
    inset: '#1A1A1A',
    card: '#121212',
    raised: '#333338',
    paper: '#202024',
    border: '#262626',
    handle: '#3F3F46',
    text: '#F1F5F9',
    textSecondary: '#94A3B8',
    textOnInset: '#94A3B8',
    primary: '#A5B4FC',
    primaryTint: '#1E1B4B',
    scrim: 'rgba(2, 6, 23, 0.72)',
    shadow: 'rgba(0, 0, 0, 0.6)',
  },
  bands: {
    blocker: { fill: '#EF4444', text: '#FCA5A5', tint: '#3B1212' },
    review: { fill: '#F59E0B', text: '#FCD34D', tint: '#38280A' },
    ok: { fill: '#10B981', text: '#6EE7B7', tint: '#07301F' },
    oversampled: { fill: '#3B82F6', text: '#93C5FD', tint: '#11254A' },
    unmeasured: { fill: '#94A3B8', text: '#CBD5E1', tint: '#262B33' },
  },
};

/** A count of zero is neutral, so that red always means a problem. */
export function getCountColors(
  { colors, bands }: Theme,
  band: Band,
  count: number,
): Omit<BandColors, 'fill'> {
  return count > 0 ? bands[band] : { tint: colors.inset, text: colors.textOnInset };
}

/** The band whose colors and icon represent each gate state. */
export const BAND_BY_GATE_STATE: Record<GateState, Band> = {
  blocked: 'blocker',
  review: 'review',
  pass: 'ok',
  none: 'unmeasured',
};

export const LAYOUT = {
  /** Horizontal margin of the header and of cards, and the gap between cards. */
  gutter: 10,
  /** Together these make one gutter. Scrolled content is clipped between them. */
  headerMarginBottom: 6,
  contentPaddingTop: 4,
  cardPadding: 16,
  cardRadius: 16,
  minTouchTarget: 44,
  /** Content is centered at this width on tablets. */
  maxContentWidth: 680,
} as const;

export const FADE_DURATION_MS = 170;
