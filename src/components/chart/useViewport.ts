import {useEffect, useRef, useState} from 'react';
import type {Span} from '../../rules/chart/series';
import {
  endingAt,
  snapped,
  spanOfView,
  timeAcross,
  viewOfSpan,
  wholeDays,
  zoomed,
  type ChartView,
  type Range,
} from '../../rules/chart/viewport';
import {useGlide, type Glide} from './useGlide';

export type Viewport = {
  /** The whole days on show, which the caption and the figures are about. */
  span: Span;
  /** The same at rest. In motion it also lies between days, to slide smoothly. */
  drawnSpan: Span;
  isMoving: boolean;
  /** Undefined once a pinch has left the ready-made ranges. */
  range: Range | undefined;
  chooseRange: (range: Range) => void;
  /** These take shares of the chart's width, and leave it moving until `settle`. */
  shift: (share: number) => void;
  zoom: (scale: number, anchor: number) => void;
  glide: Glide;
  settle: () => void;
};

/**
 * Moves a chart through the `extent` of its data. The owner of `view` hears of
 * a move only when it ends, so that each frame redraws nothing but the chart.
 */
export const useViewport = (
  extent: Span,
  view: ChartView,
  onChangeView: (view: ChartView) => void,
): Viewport => {
  const [moving, setMoving] = useState<ChartView>();
  // Several touch events can come between two renders.
  const latest = useRef(view);
  useEffect(() => {
    latest.current = view;
  }, [view]);

  const latestSpan = (): Span => spanOfView(latest.current, extent);

  const move = (next: ChartView): void => {
    latest.current = next;
    setMoving(next);
  };

  const restAt = (next: ChartView): void => {
    latest.current = next;
    setMoving(undefined);
    onChangeView(next);
  };

  const shift = (share: number): void =>
    move(endingAt(latest.current, timeAcross(latestSpan(), 1 + share), extent));

  const settle = (): void => {
    if (latest.current !== view) {
      restAt(snapped(latest.current, extent));
    }
  };

  const glide = useGlide(shift, settle);
  const shown = moving ?? view;
  const drawnSpan = spanOfView(shown, extent);
  return {
    span: wholeDays(drawnSpan),
    drawnSpan,
    isMoving: moving !== undefined,
    range: typeof shown.length === 'number' ? undefined : shown.length,
    chooseRange: range => {
      glide.stop();
      restAt({length: range});
    },
    shift,
    zoom: (scale, anchor) =>
      move(viewOfSpan(zoomed(latestSpan(), scale, anchor, extent), extent)),
    glide,
    settle,
  };
};
