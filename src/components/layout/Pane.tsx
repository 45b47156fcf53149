import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsInFront} from '../../contexts/InFrontContext';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {GAP, GUTTER, READABLE_WIDTH} from '../../theme/sizes';
import ToastView from '../feedback/ToastView';
import {BarInsetContext} from './useUnderBar';

export type PaneProps = PropsWithChildren<{
  header?: ReactNode;
  /** The screen's main action. It stays at the bottom, and on a tab floats with the bar. */
  footer?: ReactNode;
  maxWidth?: number | '100%';
  /** Of two panes on a screen, only one shows the toast. */
  showsToast?: boolean;
}>;

const Pane = ({
  header,
  footer,
  maxWidth = READABLE_WIDTH,
  showsToast = true,
  children,
}: PaneProps) => {
  const isInFront = useIsInFront();
  const barInset = useContext(BarInsetContext);
  const hasBar = barInset !== null;
  const [footerHeight, onFooterLayout] = useMeasuredHeight();
  // Content ends behind a footer's button, or slivers of it would show above the bar.
  const inset = footer ? footerHeight / 2 : (barInset ?? 0) + footerHeight;
  return (
    <View style={[styles.fill, {maxWidth}]}>
      {header}
      <View style={styles.fill}>
        <BarInsetContext value={hasBar ? inset : null}>
          {children}
        </BarInsetContext>
        {isInFront && showsToast && <ToastView />}
      </View>
      <View
        onLayout={hasBar ? onFooterLayout : undefined}
        style={[styles.bottom, Boolean(footer) && styles.withFooter]}>
        {footer}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  bottom: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  withFooter: {
    paddingTop: 8,
    paddingBottom: GAP,
  },
});

export default Pane;
