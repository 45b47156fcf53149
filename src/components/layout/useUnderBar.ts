import {createContext, useContext} from 'react';
import type {ScrollViewProps} from 'react-native';

/** How far a pane's content runs on behind the bar or a footer. Null on a screen with no bar. */
export const BarInsetContext = createContext<number | null>(null);

type UnderBarProps = Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'scrollIndicatorInsets'
>;

/** Props that stretch a scroller down behind the bar, and let its end scroll clear of it. */
export const useUnderBar = (
  contentStyle: ScrollViewProps['contentContainerStyle'],
): UnderBarProps => {
  const inset = useContext(BarInsetContext) ?? 0;
  return {
    style: {marginBottom: -inset},
    contentContainerStyle: [contentStyle, {paddingBottom: inset}],
    scrollIndicatorInsets: {bottom: inset},
  };
};
