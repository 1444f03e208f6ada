import { Path } from 'react-native-svg';

import type { PlacementFacts } from '@/domain/placement';
import { useTheme } from '@/hooks/useTheme';

import { buildOutlinePath, type PageFrame } from './outlinePaths';

/** Fades the page around `placement`, which a crowded page would otherwise hide. */
export function Spotlight({ placement, frame }: { placement: PlacementFacts; frame: PageFrame }) {
  const { colors } = useTheme();
  const outline = buildOutlinePath(placement, frame);
  if (outline === '') return null;
  const { width, height } = frame.size;
  return (
    <Path
      d={`M0 0H${width}V${height}H0Z${outline}`}
      fill={colors.paper}
      fillOpacity={0.55}
      fillRule="evenodd"
    />
  );
}
