import {useRef, useState} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {pointNear, type Plot} from '../../rules/chart/plot';
import {nearestIn, type Series} from '../../rules/chart/series';
import {timeAcross} from '../../rules/chart/viewport';
import {clamp} from '../../rules/numbers';
import {TOUCH_TARGET} from '../../theme/sizes';
import {acceptTap} from '../forms/doubleTap';
import type {Viewport} from './useViewport';

const HOLD_MS = 300;

/** How far a finger moves before it counts as the chart's drag or the list's scroll. */
const SLOP = 10;

/** Ignores a tap that stops a glide, which isn't aimed at whatever was passing under it. */
const useAimedTap = (
  isMoving: boolean,
  onTap: (touch: {x: number; y: number}) => void,
): TapGesture => {
  const isAimed = useRef(true);
  return useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    onBegin: () => {
      isAimed.current = !isMoving;
    },
    onActivate: touch => {
      const place = {pageX: touch.absoluteX, pageY: touch.absoluteY};
      if (isAimed.current && acceptTap('chart', place)) {
        onTap(touch);
      }
    },
  });
};

/** Drag, pinch, tap, and touch and hold. `heldIndex` is the point under a held finger. */
export const useChartGestures = (
  series: Series,
  plot: Plot,
  viewport: Viewport,
  onPressPoint: (index: number) => void,
): {gesture: ComposedGesture; heldIndex: number | undefined} => {
  const {left, right, span} = plot;
  const [heldIndex, setHeldIndex] = useState<number>();
  const shareOf = (pixels: number): number => pixels / (right - left);
  const shareAt = (x: number): number => clamp(shareOf(x - left), 0, 1);
  const holdAt = ({x}: {x: number}): void =>
    setHeldIndex(nearestIn(series, span, timeAcross(span, shareAt(x))));

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    maxPointers: 1,
    onBegin: viewport.glide.stop,
    onUpdate: event => viewport.shift(-shareOf(event.changeX)),
    onDeactivate: event =>
      event.canceled || viewport.glide.start(-shareOf(event.velocityX)),
    onFinalize: event => event.canceled && viewport.settle(),
  });

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: event => viewport.zoom(event.scaleChange, shareAt(event.focalX)),
    onDeactivate: viewport.settle,
  });

  const hold = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onActivate: holdAt,
    onUpdate: holdAt,
    onFinalize: () => setHeldIndex(undefined),
  });

  const tap = useAimedTap(viewport.isMoving, touch => {
    const index = pointNear(series, plot, touch, TOUCH_TARGET / 2);
    if (index !== undefined) {
      onPressPoint(index);
    }
  });

  const oneFinger = useCompetingGestures(drag, hold);
  const moves = useSimultaneousGestures(oneFinger, pinch);
  return {gesture: useCompetingGestures(moves, tap), heldIndex};
};
