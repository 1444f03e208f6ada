import { BRAND_GRADIENT, DARK_THEME, LIGHT_THEME, type ThemeColors } from '@/constants/theme';
import { BANDS } from '@/domain/bands';

type Token = keyof ThemeColors;

const MIN_TEXT_CONTRAST = 4.5;

/** The backgrounds on which each text token is used. */
const BACKGROUNDS_BY_TEXT: [Token, Token[]][] = [
  ['text', ['background', 'card', 'inset', 'raised', 'primaryTint']],
  ['textSecondary', ['background', 'card']],
  ['textOnInset', ['inset']],
  ['primary', ['background', 'card', 'inset', 'primaryTint']],
  ['onAccent', ['accent', 'destructive', 'toast']],
];

/** WCAG 2 relative luminance of a "#RRGGBB" color. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, bands }) => {
  const pairs: [string, string, string][] = [
    ...BACKGROUNDS_BY_TEXT.flatMap(([text, backgrounds]) =>
      backgrounds.map((background): [string, string, string] => [
        `${text} on ${background}`,
        colors[text],
        colors[background],
      ]),
    ),
    ...BANDS.flatMap((band): [string, string, string][] => [
      [`${band} text on its tint`, bands[band].text, bands[band].tint],
      [`${band} text on card`, bands[band].text, colors.card],
      [`${band} text on background`, bands[band].text, colors.background],
    ]),
    ...BRAND_GRADIENT.map((stop): [string, string, string] => [
      `onAccent on the gradient stop ${stop}`,
      colors.onAccent,
      stop,
    ]),
  ];

  it.each(pairs)('has enough contrast for %s', (_pair, text, background) => {
    expect(computeContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
