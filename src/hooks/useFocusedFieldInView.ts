import {useEffect, useRef, type RefObject} from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import {GUTTER} from '../theme/sizes';

/** The keyboard shrinks a scroller, and iOS then leaves the field being typed in below its edge. */
export const useFocusedFieldInView = (
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll'> => {
  const visible = useRef({top: 0, height: 0});

  useEffect(() => {
    const reveal = (
      _x: number,
      y: number,
      _width: number,
      height: number,
    ): void => {
      const top = y + height + GUTTER - visible.current.height;
      if (top > visible.current.top) {
        scroller.current?.scrollTo({y: top});
      }
    };
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (content.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          content.current,
          reveal,
        );
      }
    });
    return () => listener.remove();
  }, [scroller, content]);

  return {
    onLayout: ({nativeEvent}) => {
      visible.current.height = nativeEvent.layout.height;
    },
    onScroll: ({nativeEvent}) => {
      visible.current.top = nativeEvent.contentOffset.y;
    },
  };
};
