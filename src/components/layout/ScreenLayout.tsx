import {useState, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {
  SafeAreaView,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsKeyboardShown} from '../../hooks/useIsKeyboardShown';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import type {Tab} from '../../routes';
import Backdrop from './Backdrop';
import FloatingTabs from './FloatingTabs';
import {BarInsetContext} from './useUnderBar';

/** `tab` shows the bottom bar, with that tab chosen. */
export type ScreenLayoutProps = PropsWithChildren<{tab?: Tab}>;

const EDGES_ABOVE_KEYBOARD = ['top', 'left', 'right'] as const;

/** The backdrop, with children side by side, clear of the notch, the home bar and the keyboard. */
const ScreenLayout = ({tab, children}: ScreenLayoutProps) => {
  const window = useSafeAreaFrame();
  const [frame, setFrame] = useState(window);
  const [barHeight, onBarLayout] = useMeasuredHeight();
  const homeBarHeight = useSafeAreaInsets().bottom;
  // An iPhone's sheet rests on the bottom of the window, and an iPad's floats in its middle.
  const isFloating = frame.width < window.width - 1;
  const spareHeight = window.height - frame.height;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isFloating ? spareHeight / 2 : spareHeight}
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.fill}>
      <Backdrop />
      <SafeAreaView
        edges={useIsKeyboardShown() ? EDGES_ABOVE_KEYBOARD : undefined}
        cornerAdaptation="vertical"
        style={styles.fill}>
        <View style={styles.panes}>
          <BarInsetContext value={tab ? barHeight + homeBarHeight : null}>
            {children}
          </BarInsetContext>
        </View>
        {tab && <FloatingTabs chosen={tab} onLayout={onBarLayout} />}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  panes: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
});

export default ScreenLayout;
