import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PageGeometry } from '@/domain/page';
import { getDisplaySize } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { useTheme } from '@/hooks/useTheme';
import { fitSize } from '@/services/rendering/pageRegions';

import { buildBandPaths, buildOutlinePath } from './outlinePaths';
import { Spotlight } from './Spotlight';

interface PageDiagramProps {
  page: PageGeometry;
  placements: readonly PlacementFacts[];
  maxWidth: number;
  maxHeight: number;
  /** Drawn in its band's color, while the other placements turn gray. */
  emphasizedPlacement?: PlacementFacts;
  /** False if the caller draws the outlines itself. */
  hasStrokes?: boolean;
  /** The rendered page. It covers the tints and lies beneath the outlines. */
  children?: ReactNode;
}

const STROKE_WIDTH = 1.25;
const EMPHASIZED_STROKE_WIDTH = 2;

export function PageDiagram({
  page,
  placements,
  maxWidth,
  maxHeight,
  emphasizedPlacement,
  hasStrokes = true,
  children,
}: PageDiagramProps) {
  const { colors, bands } = useTheme();

  const { frame, layers } = useMemo(() => {
    const size = fitSize(getDisplaySize(page), { width: maxWidth, height: maxHeight });
    const frame = { page, size, inset: EMPHASIZED_STROKE_WIDTH / 2 };
    const layers = buildBandPaths(placements, frame).map(({ band, pathData }) => ({
      pathData,
      ...bands[emphasizedPlacement ? 'unmeasured' : band],
      strokeWidth: STROKE_WIDTH,
    }));
    if (emphasizedPlacement) {
      layers.push({
        pathData: buildOutlinePath(emphasizedPlacement, frame),
        ...bands[emphasizedPlacement.band],
        strokeWidth: EMPHASIZED_STROKE_WIDTH,
      });
    }
    return { frame, layers };
  }, [page, placements, maxWidth, maxHeight, emphasizedPlacement, bands]);
  const { size } = frame;

  return (
    <View
      aria-hidden
      style={[
        styles.page,
        size,
        {
          backgroundColor: colors.paper,
          boxShadow: `0 1px 4px ${colors.shadow}`,
        },
      ]}
    >
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {layers.map(({ pathData, tint }, index) => (
          <Path key={index} d={pathData} fill={tint} />
        ))}
      </Svg>
      {children}
      <View style={[styles.edge, { borderColor: colors.shadow }]} />
      {hasStrokes && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {emphasizedPlacement && <Spotlight placement={emphasizedPlacement} frame={frame} />}
          {layers.map(({ pathData, fill, strokeWidth }, index) => (
            <Path
              key={index}
              d={pathData}
              fill="none"
              stroke={fill}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { pointerEvents: 'none' },
  // Inside the page's bounds, where a scroll view cannot clip it as it does the shadow.
  edge: { position: 'absolute', inset: 0, borderWidth: StyleSheet.hairlineWidth },
});
