import { LIGHT_THEME } from '@/constants/theme';

import type { PaintStyle } from './canvas';
import type { TextStyle } from './typesetter';

export const COLORS = LIGHT_THEME.colors;
export const BAND_COLORS = LIGHT_THEME.bands;
/** Darker than the app's border, which a laser printer drops. */
export const RULE_COLOR = COLORS.handle;

export const CARD_STYLE: PaintStyle = { stroke: RULE_COLOR };
export const CARD_RADIUS = 12;
export const CARD_PADDING = 16;
export const CARD_GAP = 10;

export const TEXT_STYLES = {
  sectionTitle: { size: 18, color: COLORS.text, isBold: true },
  itemTitle: { size: 11, color: COLORS.text, isBold: true },
  label: { size: 7.5, color: COLORS.textOnInset, isBold: true },
  body: { size: 10, color: COLORS.text },
  secondary: { size: 9, color: COLORS.textOnInset },
  small: { size: 7.5, color: COLORS.text },
  smallBold: { size: 7.5, color: COLORS.text, isBold: true },
  smallSecondary: { size: 7.5, color: COLORS.textOnInset },
} satisfies Record<string, TextStyle>;
