import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** What is drawn at first, until the view reports its real width. */
const ASSUMED_WIDTH = 250;

/** A view's width, and the `onLayout` that keeps it up to date. */
export const useMeasuredWidth = (): [
  number,
  (event: LayoutChangeEvent) => void,
] => {
  const [width, setWidth] = useState(ASSUMED_WIDTH);
  // A hidden screen measures zero.
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
};
