import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsInFront} from '../contexts/InFrontContext';
import type {Tab} from '../routes';
import {GAP, GUTTER, READABLE_WIDTH} from '../theme/sizes';
import FloatingTabs from './FloatingTabs';
import ToastView from './ToastView';

export type PaneProps = PropsWithChildren<{
  header?: ReactNode;
  /** Stays in view under the content: the screen's main action. */
  footer?: ReactNode;
  /** Shows the bottom bar, with this tab chosen. */
  tab?: Tab;
  maxWidth?: number | '100%';
  /** Of two panes on a screen, only one shows the toast. */
  showsToast?: boolean;
}>;

const Pane = ({
  header,
  footer,
  tab,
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
      <View style={styles.bottom}>
        {footer}
        {tab && <FloatingTabs chosen={tab} />}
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
    paddingTop: 8,
    paddingBottom: GAP,
  },
});

export default Pane;
