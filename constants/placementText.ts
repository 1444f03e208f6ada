/** The wording of unmeasured reasons and advisories, shared by the screens and the exports. */
import type { Advisory, PlacementFacts, UnmeasuredReason } from '@/domain/placement';
import { estimateMinDpi } from '@/domain/resolution';
import { formatDpi, formatNumber } from '@/utils/formatNumbers';

interface Explanation {
  /** A few words, for a list row. */
  label: string;
  sentence: string;
}

export const UNMEASURED_REASON_TEXT: Record<UnmeasuredReason, Explanation & { check: string }> = {
  inlineImage: {
    label: 'Inline image',
    sentence: 'This image is written inline in the page content.',
    check: 'These are often rules or small icons. Zoom in on it and check that it looks sharp.',
  },
  stencilMask: {
    label: 'Stencil mask',
    sentence: 'This is a 1-bit stencil mask, painted in a fill color.',
    check: 'Check its edges for jagged steps. Line art usually needs 600 DPI or more.',
  },
  degenerateMatrix: {
    label: 'Placed with no area',
    sentence: 'This image is placed with no area.',
    check: 'It should not print. Check whether a picture is missing from the page.',
  },
  unsupportedFilter: {
    label: 'Unknown compression',
    sentence: 'This image uses compression that is not part of the PDF standard.',
    check: 'A RIP may drop it. Export the PDF again with JPEG or ZIP compression.',
  },
  missingResource: {
    label: 'Missing from the file',
    sentence: 'The page calls for something that is missing from the file.',
    check: 'Look for a gap on the page. Relink the artwork and export the PDF again.',
  },
  patternImage: {
    label: 'Image in a pattern',
    sentence: 'This image is inside a repeating pattern.',
    check: 'Zoom in on the patterned area and check that it looks sharp.',
  },
  softMaskGroup: {
    label: 'Image in an effect',
    sentence: 'This image shapes a transparency effect, such as a drop shadow.',
    check: 'Soft effects tolerate a low resolution. Check for steps or banding.',
  },
  shading: {
    label: 'Gradient',
    sentence: 'This is a gradient (PDF shading), which has no pixels to measure.',
    check: 'Check it for banding on a proof.',
  },
  bitmapFont: {
    label: 'Bitmap font',
    sentence: 'This font draws its characters as images.',
    check: 'Zoom in on the text. If it looks jagged, export again with outline fonts.',
  },
  contentParseError: {
    label: 'Could not be read',
    sentence: 'Part of this page is damaged and could not be read.',
    check: 'Images may be missing from this audit. Check the page, or export the PDF again.',
  },
};

export function explainAdvisory(advisory: Advisory): Explanation {
  switch (advisory.code) {
    case 'outsidePage':
      return { label: 'Outside the page', sentence: 'It lies entirely outside the page.' };
    case 'hiddenLayer':
      return {
        label: 'Hidden layer',
        sentence: 'It is on a layer that is off by default or for printing.',
      };
    case 'solidFill':
      return {
        label: 'Solid fill',
        sentence: 'It is a 1 × 1 px fill, which prints as flat color at any size.',
      };
    case 'maskedFill':
      return {
        label: 'Shaped by a mask',
        sentence: `It is a tiny image whose detail comes from a ${formatDpi(advisory.maskDpi)} DPI mask.`,
      };
    case 'lineArt':
      return {
        label: '1-bit line art',
        sentence: 'It is 1-bit line art, for which printers usually ask for 600 DPI or more.',
      };
    case 'unevenScale':
      return {
        label: 'Scaled unevenly',
        sentence: 'It is scaled unevenly: horizontal and vertical DPI differ by more than 5%.',
      };
    case 'nearThreshold':
      return {
        label: `Just under ${advisory.thresholdDpi}`,
        sentence: `It is within 1 DPI of ${advisory.thresholdDpi}.`,
      };
  }
}

/** Returns the derived DPI of an unmeasured placement ("about 72 DPI"), or null if it has none. */
export function formatEstimatedDpi(placement: PlacementFacts): string | null {
  const dpi = placement.band === 'unmeasured' ? estimateMinDpi(placement) : null;
  return dpi === null ? null : `about ${dpi < 1 ? formatDpi(dpi) : formatNumber(dpi)} DPI`;
}

export function describeEstimatedDpi(placement: PlacementFacts): string | null {
  const estimate = formatEstimatedDpi(placement);
  return estimate && `${estimate}, not counted in the gate`;
}

/** Returns the unmeasured reason, if there is one, and then the advisories. */
export function explainPlacement({ unmeasuredReason, advisories }: PlacementFacts): Explanation[] {
  const reasons = unmeasuredReason === null ? [] : [UNMEASURED_REASON_TEXT[unmeasuredReason]];
  return [...reasons, ...advisories.map(explainAdvisory)];
}

/** Returns the resource name, or what the item is if it has none. */
export function getPlacementName({ resourceName, isInline }: PlacementFacts): string {
  return resourceName || (isInline ? 'Inline image' : 'Page content');
}

/** "Page 12 · Im3". */
export function getPlacementTitle(placement: PlacementFacts): string {
  return `Page ${placement.pageIndex} · ${getPlacementName(placement)}`;
}
