import {useState} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type {Plot} from '../../rules/chart/plot';
import {nearestIn, type Series} from '../../rules/chart/series';
import {timeAcross} from '../../rules/chart/viewport';
import {clamp} from '../../rules/numbers';
import type {Viewport} from './useViewport';

const HOLD_MS = 300;

/** How far a finger moves before it counts as the chart's drag or the list's scroll. */
const SLOP: [number, number] = [-10, 10];

/** Drag, pinch, and touch and hold. `heldIndex` is the weigh-in under a held finger. */
export const useChartGestures = (
  series: Series,
  {left, right, span}: Plot,
  viewport: Viewport,
): {gesture: ComposedGesture; heldIndex: number | undefined} => {
  const [heldIndex, setHeldIndex] = useState<number>();
  const shareOf = (pixels: number): number => pixels / (right - left);
  const shareAt = (x: number): number => clamp(shareOf(x - left), 0, 1);
  const holdAt = ({x}: {x: number}): void =>
    setHeldIndex(nearestIn(series, span, timeAcross(span, shareAt(x))));

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: SLOP,
    failOffsetY: SLOP,
    maxPointers: 1,
    onBegin: viewport.glide.stop,
    onUpdate: event => viewport.shift(-shareOf(event.changeX)),
    onDeactivate: event =>
      event.canceled || viewport.glide.start(-shareOf(event.velocityX)),
  });

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: event => viewport.zoom(event.scaleChange, shareAt(event.focalX)),
  });

  const hold = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onActivate: holdAt,
    onUpdate: holdAt,
    onFinalize: () => setHeldIndex(undefined),
  });

  const oneFinger = useCompetingGestures(drag, hold);
  return {gesture: useSimultaneousGestures(oneFinger, pinch), heldIndex};
};
