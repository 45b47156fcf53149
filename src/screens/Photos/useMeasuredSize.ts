import type {LayoutChangeEvent} from 'react-native';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import type {Size} from '../../rules/photos/fitting';

/** A view's size, with no height at first, and the `onLayout` that keeps it up to date. */
export const useMeasuredSize = (): [
  Size,
  (event: LayoutChangeEvent) => void,
] => {
  const [width, measureWidth] = useMeasuredWidth();
  const [height, measureHeight] = useMeasuredHeight();
  const onLayout = (event: LayoutChangeEvent): void => {
    measureWidth(event);
    measureHeight(event);
  };
  return [{width, height}, onLayout];
};
