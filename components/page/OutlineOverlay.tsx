import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ICON_BY_BAND } from '@/components/results/bandIcons';
import { AppText } from '@/components/ui/AppText';
import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts } from '@/domain/placement';
import { useTheme } from '@/hooks/useTheme';
import { formatDpi } from '@/utils/formatNumbers';

import { layOutLabels, type OutlineLabel } from './outlineLabels';
import { buildBandPaths, buildOutlinePath } from './outlinePaths';
import { Spotlight } from './Spotlight';
import { ZoomedLayer } from './ZoomedLayer';
import {
  getVisibleRegion,
  getZoomedSize,
  scaleSize,
  type Zoom,
  type ZoomLayout,
} from './zoomGeometry';

interface OutlineOverlayProps {
  page: PageGeometry;
  /** Worst first. */
  placements: readonly PlacementFacts[];
  emphasizedPlacement: PlacementFacts | undefined;
  zoom: Zoom;
  layout: ZoomLayout;
}

const STROKE_WIDTH = 1.75;
const EMPHASIZED_STROKE_WIDTH = 3.5;
/** A light edge on each side keeps a stroke visible on a picture of its own color. */
const HALO_WIDTH = 0.75;
/** Outlines are also drawn this far outside the viewport, so that a pan reveals them. */
const OVERSCAN = 120;

function DpiLabel({ placement: { band, minDpi } }: Pick<OutlineLabel, 'placement'>) {
  const { tint, text } = useTheme().bands[band];
  const BandIcon = ICON_BY_BAND[band];
  return (
    <View style={[styles.label, { backgroundColor: tint }]}>
      <BandIcon size={12} color={text} />
      <AppText variant="small" maxFontSizeMultiplier={1.2} style={{ color: text }}>
        {minDpi === null ? 'Check' : formatDpi(minDpi)}
      </AppText>
    </View>
  );
}

/** The outlines and DPI labels of a zoomed page. They have the same thickness at any settled zoom. */
export const OutlineOverlay = memo(function OutlineOverlay(props: OutlineOverlayProps) {
  const { page, placements, emphasizedPlacement, zoom, layout } = props;
  const { colors, bands } = useTheme();
  const size = scaleSize(layout.pageSize, zoom.scale);
  const region = getVisibleRegion(zoom, layout, OVERSCAN);
  const originX = region.x * size.width;
  const originY = region.y * size.height;

  const frame = { page, size, inset: EMPHASIZED_STROKE_WIDTH / 2 };
  const strokes = buildBandPaths(placements, frame).map((path) => ({
    ...path,
    width: STROKE_WIDTH,
  }));
  if (emphasizedPlacement) {
    const pathData = buildOutlinePath(emphasizedPlacement, frame);
    strokes.push({ band: emphasizedPlacement.band, pathData, width: EMPHASIZED_STROKE_WIDTH });
  }
  const labels = layOutLabels(
    emphasizedPlacement ? [emphasizedPlacement, ...placements] : placements,
    page,
    size,
    getVisibleRegion(zoom, layout),
  );

  return (
    <ZoomedLayer region={region} pageSize={layout.pageSize} scale={zoom.scale}>
      <Svg {...getZoomedSize(region, layout.pageSize, zoom.scale)}>
        <G transform={`translate(${-originX} ${-originY})`} fill="none" strokeLinejoin="round">
          {emphasizedPlacement && <Spotlight placement={emphasizedPlacement} frame={frame} />}
          {strokes.map(({ band, pathData, width }, index) => (
            <G key={index}>
              <Path
                d={pathData}
                stroke={colors.onAccent}
                strokeOpacity={0.7}
                strokeWidth={width + 2 * HALO_WIDTH}
              />
              <Path d={pathData} stroke={bands[band].fill} strokeWidth={width} />
            </G>
          ))}
        </G>
      </Svg>
      {labels.map(({ placement, x, y }) => (
        <View
          key={placement.paintOrder}
          style={{ position: 'absolute', left: x - originX, top: y - originY }}
        >
          <DpiLabel placement={placement} />
        </View>
      ))}
    </ZoomedLayer>
  );
});

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    margin: 5,
    paddingVertical: 1,
    paddingHorizontal: 5,
    borderRadius: 6,
  },
});
