import {useState} from 'react';
import type {Series, Span} from '../../rules/chart/series';
import {
  extentOf,
  firstRange,
  keptWithin,
  shifted,
  spanOfRange,
  zoomed,
  type Range,
} from '../../rules/chart/viewport';
import {useGlide, type Glide} from './useGlide';

export type Viewport = {
  span: Span;
  /** Undefined once a pinch has left the ready-made ranges. */
  range: Range | undefined;
  chooseRange: (range: Range) => void;
  /** These take shares of the chart's width. */
  shift: (share: number) => void;
  zoom: (scale: number, anchor: number) => void;
  glide: Glide;
};

/** A range at the latest end follows new weigh-ins. */
type View = {range: Range; moved?: undefined} | {range?: Range; moved: Span};

/** Which part of the history is on show. */
export const useViewport = (series: Series): Viewport => {
  const extent = extentOf(series);
  const [view, setView] = useState<View>(() => ({range: firstRange(extent)}));

  const spanOf = (shown: View): Span =>
    shown.moved
      ? keptWithin(shown.moved, extent)
      : spanOfRange(shown.range, extent);

  const shift = (share: number): void =>
    setView(old => {
      const moved = keptWithin(shifted(spanOf(old), share), extent);
      return old.range && moved.to === extent.to
        ? {range: old.range}
        : {range: old.range, moved};
    });
  const glide = useGlide(shift);

  return {
    span: spanOf(view),
    range: view.range,
    chooseRange: range => {
      glide.stop();
      setView({range});
    },
    shift,
    zoom: (scale, anchor) =>
      setView(old => ({moved: zoomed(spanOf(old), scale, anchor, extent)})),
    glide,
  };
};
