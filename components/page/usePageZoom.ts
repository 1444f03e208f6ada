import { useEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/matrix';

import {
  clampOffset,
  getMaxOffset,
  NO_ZOOM,
  toPagePoint,
  type Zoom,
  zoomAround,
  type ZoomLayout,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 12;
/** The zoom counts as settled once it has not changed for this long. */
const SETTLE_DELAY_MS = 120;

function isSameZoom(first: Zoom, second: Zoom): boolean {
  return first.scale === second.scale && first.x === second.x && first.y === second.y;
}

/** Pinch, pan and double tap. `onTap` receives a point of the page as zoomed to `scale`. */
export function usePageZoom(layout: ZoomLayout, onTap: (point: Point, scale: number) => void) {
  const scale = useSharedValue(NO_ZOOM.scale);
  const x = useSharedValue(NO_ZOOM.x);
  const y = useSharedValue(NO_ZOOM.y);
  const [settled, setSettled] = useState({ zoom: NO_ZOOM, previousZoom: NO_ZOOM });
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  }

  function setZoom(zoom: Zoom): void {
    'worklet';
    scale.set(zoom.scale);
    x.set(zoom.x);
    y.set(zoom.y);
  }

  function toggleZoomAt(focus: Point): void {
    'worklet';
    const zoom = scale.get() > 1 ? NO_ZOOM : zoomAround(getZoom(), DOUBLE_TAP_SCALE, focus, layout);
    scale.set(withTiming(zoom.scale));
    x.set(withTiming(zoom.x));
    y.set(withTiming(zoom.y));
  }

  function scheduleSettle(zoom: Zoom): void {
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(
      () =>
        setSettled((old) => (isSameZoom(old.zoom, zoom) ? old : { zoom, previousZoom: old.zoom })),
      SETTLE_DELAY_MS,
    );
  }

  useAnimatedReaction(
    () => ({ scale: scale.get(), x: x.get(), y: y.get() }),
    (zoom) => scheduleOnRN(scheduleSettle, zoom),
  );
  useEffect(() => () => clearTimeout(settleTimer.current), []);

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when one is lifted.
      if (numberOfPointers < 2) return;
      setZoom(zoomAround(getZoom(), scale.get() * scaleChange, { x: focalX, y: focalY }, layout));
    });

  const pan = Gesture.Pan()
    // An unzoomed page leaves the drag to the iOS back swipe.
    .enabled(settled.zoom.scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setZoom(
        clampOffset({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, layout),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      const max = getMaxOffset(scale.get(), layout);
      x.set(withDecay({ velocity: velocityX, clamp: [-max.x, max.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-max.y, max.y] }));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('page-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart((event) => toggleZoomAt(event));

  const singleTap = Gesture.Tap()
    .withTestId('page-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart((event) => onTap(toPagePoint(event, getZoom(), layout), scale.get()));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    zoomStyle,
    settledZoom: settled.zoom,
    previousZoom: settled.previousZoom,
    toggleZoom: () =>
      toggleZoomAt({ x: layout.viewportSize.width / 2, y: layout.viewportSize.height / 2 }),
  };
}
