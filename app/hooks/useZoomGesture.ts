import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { INITIAL_ZOOM, panBy, type Zoom, type ZoomBounds, zoomTo } from '@/core/layout/zoom';

const DOUBLE_TAP_SCALE = 3;

interface ZoomGesture {
  gesture: ComposedGesture;
  /** Follows the fingers on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** The zoom at the end of the last gesture. */
  committedZoom: Zoom;
}

export function useZoomGesture(bounds: ZoomBounds): ZoomGesture {
  const liveZoom = useSharedValue({ ...INITIAL_ZOOM });
  const [committedZoom, setCommittedZoom] = useState(INITIAL_ZOOM);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveZoom.set(zoomTo(liveZoom.get(), liveZoom.get().scale * scaleChange, focalX, focalY, bounds));
    })
    .onEnd(() => scheduleOnRN(setCommittedZoom, { ...liveZoom.get() }));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => liveZoom.set(panBy(liveZoom.get(), changeX, changeY, bounds)))
    .onEnd(() => scheduleOnRN(setCommittedZoom, { ...liveZoom.get() }));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const zoom = zoomTo(liveZoom.get(), liveZoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y, bounds);
      liveZoom.set(withTiming({ ...zoom }, { duration: ANIMATION_DURATION_MS }));
      scheduleOnRN(setCommittedZoom, zoom);
    });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), liveZoom, committedZoom };
}
