import { getPlacementName } from '@/constants/placementText';
import { BAND_LABELS } from '@/constants/resultText';
import { isLowBand } from '@/domain/bands';
import type { PlacementFacts } from '@/domain/placement';
import type { Units } from '@/domain/resolution';
import { formatDpi, formatPixelSize, formatPlacedSize } from '@/utils/formatNumbers';

import type { Alignment } from './canvas';
import { BAND_COLORS, TEXT_STYLES } from './reportStyle';
import type { TextStyle } from './typesetter';

export interface Column {
  heading: string;
  /** From the left margin. */
  offset: number;
  width: number;
  alignment?: Alignment;
  getText(placement: PlacementFacts, units: Units): string;
  getStyle(placement: PlacementFacts): TextStyle;
}

const UNKNOWN = '–';
export const IMAGE_COLUMN_OFFSET = 38;
export const BAND_ICON_OFFSET = 330;
/** Small enough that a usual color space, depth and filter take one line. */
const FORMAT_STYLE = { ...TEXT_STYLES.smallSecondary, size: 7 };

function describeFormat(placement: PlacementFacts): string {
  const { colorSpace, bitsPerComponent, filters, hasSoftMask, isRotatedOrSkewed } = placement;
  const facts = [
    colorSpace,
    bitsPerComponent !== null && `${bitsPerComponent}-bit`,
    ...filters,
    hasSoftMask && 'soft mask',
    isRotatedOrSkewed && 'rotated or skewed',
  ];
  return facts.filter(Boolean).join(', ') || UNKNOWN;
}

function getResultStyle({ band }: PlacementFacts): TextStyle {
  return { ...TEXT_STYLES.small, color: BAND_COLORS[band].text, isBold: isLowBand(band) };
}

/** The widths add up to the content width of A4, the narrower paper. */
export const COLUMNS: Column[] = [
  {
    heading: 'IMAGE',
    offset: IMAGE_COLUMN_OFFSET,
    width: 62,
    getText: getPlacementName,
    getStyle: () => TEXT_STYLES.small,
  },
  {
    heading: 'PIXELS',
    offset: 104,
    width: 66,
    alignment: 'right',
    getText: ({ pixelWidth, pixelHeight }) =>
      pixelWidth > 0 ? formatPixelSize(pixelWidth, pixelHeight) : UNKNOWN,
    getStyle: () => TEXT_STYLES.small,
  },
  {
    heading: 'PLACED SIZE',
    offset: 174,
    width: 72,
    alignment: 'right',
    getText: ({ placedWidthPt, placedHeightPt }, units) =>
      placedWidthPt + placedHeightPt > 0
        ? formatPlacedSize(placedWidthPt, placedHeightPt, units)
        : UNKNOWN,
    getStyle: () => TEXT_STYLES.small,
  },
  {
    heading: 'DPI H × V',
    offset: 250,
    width: 66,
    alignment: 'right',
    getText: ({ effDpiH, effDpiV }) =>
      effDpiH === null || effDpiV === null
        ? UNKNOWN
        : `${formatDpi(effDpiH)} × ${formatDpi(effDpiV)}`,
    getStyle: ({ band }) => (isLowBand(band) ? TEXT_STYLES.smallBold : TEXT_STYLES.small),
  },
  {
    heading: 'RESULT',
    offset: BAND_ICON_OFFSET + 7,
    width: 50,
    getText: ({ band }) => BAND_LABELS[band],
    getStyle: getResultStyle,
  },
  {
    heading: 'COLOR AND ENCODING',
    offset: 391,
    width: 124,
    getText: describeFormat,
    getStyle: () => FORMAT_STYLE,
  },
];
