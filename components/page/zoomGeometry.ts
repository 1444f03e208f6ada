import type { Point } from '@/domain/matrix';
import type { Size } from '@/domain/pageProjection';
import type { PageRegion } from '@/services/rendering/pageRenderer';

/** The page is scaled about its center, and then moved from the viewport's center by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewportSize: Size;
  /** The page's size on screen at scale 1. */
  pageSize: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 16;
/** The space between the page and the viewport's edge. */
export const PAGE_MARGIN = 12;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns how far the page can move from the center, on each axis. */
export function getMaxOffset(scale: number, { viewportSize, pageSize }: ZoomLayout): Point {
  'worklet';
  return {
    x: Math.max(0, (pageSize.width * scale - viewportSize.width) / 2 + PAGE_MARGIN),
    y: Math.max(0, (pageSize.height * scale - viewportSize.height) / 2 + PAGE_MARGIN),
  };
}

export function clampOffset({ scale, x, y }: Zoom, layout: ZoomLayout): Zoom {
  'worklet';
  const max = getMaxOffset(scale, layout);
  return { scale, x: clamp(x, -max.x, max.x), y: clamp(y, -max.y, max.y) };
}

/** Changes the scale so that the part of the page under `focus`, a viewport point, stays there. */
export function zoomAround(zoom: Zoom, newScale: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clamp(newScale, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - layout.viewportSize.width / 2;
  const focusY = focus.y - layout.viewportSize.height / 2;
  return clampOffset(
    { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio },
    layout,
  );
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Converts a viewport point to screen points from the zoomed page's top left. */
export function toPagePoint(point: Point, zoom: Zoom, layout: ZoomLayout): Point {
  const { width, height } = scaleSize(layout.pageSize, zoom.scale);
  return {
    x: point.x - zoom.x + (width - layout.viewportSize.width) / 2,
    y: point.y - zoom.y + (height - layout.viewportSize.height) / 2,
  };
}

/** Returns the part of the page that lies in the viewport or within `margin` of it. */
export function getVisibleRegion(zoom: Zoom, layout: ZoomLayout, margin = 0): PageRegion {
  const { width, height } = scaleSize(layout.pageSize, zoom.scale);
  const origin = toPagePoint({ x: -margin, y: -margin }, zoom, layout);
  const x = clamp(origin.x / width, 0, 1);
  const y = clamp(origin.y / height, 0, 1);
  const right = clamp((origin.x + layout.viewportSize.width + 2 * margin) / width, 0, 1);
  const bottom = clamp((origin.y + layout.viewportSize.height + 2 * margin) / height, 0, 1);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the size of `region` on screen. */
export function getZoomedSize(region: PageRegion, pageSize: Size, scale: number): Size {
  return {
    width: region.width * pageSize.width * scale,
    height: region.height * pageSize.height * scale,
  };
}
