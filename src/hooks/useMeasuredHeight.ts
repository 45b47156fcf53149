import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's height, zero at first, and the `onLayout` that keeps it up to date. */
export const useMeasuredHeight = (): [
  number,
  (event: LayoutChangeEvent) => void,
] => {
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden screen measures zero.
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  }, []);
  return [height, onLayout];
};
