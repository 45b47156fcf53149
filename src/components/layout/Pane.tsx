import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsInFront} from '../../contexts/InFrontContext';
import {GAP, GUTTER, READABLE_WIDTH} from '../../theme/sizes';
import ToastView from '../feedback/ToastView';

export type PaneProps = PropsWithChildren<{
  header?: ReactNode;
  /** Stays in view under the content: the screen's main action. */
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
  return (
    <View style={[styles.fill, {maxWidth}]}>
      {header}
      <View style={styles.fill}>
        {children}
        {isInFront && showsToast && <ToastView />}
      </View>
      <View style={[styles.bottom, Boolean(footer) && styles.withFooter]}>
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
