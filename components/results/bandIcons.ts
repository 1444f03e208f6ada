import {
  ChevronsUpIcon,
  CircleCheckIcon,
  EyeIcon,
  type Icon,
  OctagonXIcon,
  TriangleAlertIcon,
} from '@/components/ui/icons';
import type { Band } from '@/domain/bands';

export const ICON_BY_BAND: Record<Band, Icon> = {
  blocker: OctagonXIcon,
  review: TriangleAlertIcon,
  ok: CircleCheckIcon,
  oversampled: ChevronsUpIcon,
  unmeasured: EyeIcon,
};
