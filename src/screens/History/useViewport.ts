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

/** With no `moved` span, the range ends at the latest weigh-in and follows new ones. */
type Choice = {range: Range; moved?: undefined} | {range?: Range; moved: Span};

/** Which part of the history is on show. */
export const useViewport = (series: Series): Viewport => {
  const extent = extentOf(series);
  const [choice, setChoice] = useState<Choice>(() => ({
    range: firstRange(extent),
  }));

  const spanOf = (shown: Choice): Span =>
    shown.moved
      ? keptWithin(shown.moved, extent)
      : spanOfRange(shown.range, extent);

  const shift = (share: number): void =>
    setChoice(old => {
      const moved = keptWithin(shifted(spanOf(old), share), extent);
      return old.range && moved.to === extent.to
        ? {range: old.range}
        : {range: old.range, moved};
    });
  const glide = useGlide(shift);

  return {
    span: spanOf(choice),
    range: choice.range,
    chooseRange: range => {
      glide.stop();
      setChoice({range});
    },
    shift,
    zoom: (scale, anchor) =>
      setChoice(old => ({moved: zoomed(spanOf(old), scale, anchor, extent)})),
    glide,
  };
};
