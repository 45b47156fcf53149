import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../AppText';
import Row from '../layout/Row';

/** The child is the chip. */
type StatusLineProps = PropsWithChildren<{reason: string}>;

/** A badge and its reason, centred under the ring. */
const StatusLine = ({reason, children}: StatusLineProps) => (
  <Row spread style={styles.line}>
    {children}
    <AppText type="caption" color="muted" centered>
      {reason}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  line: {justifyContent: 'center', columnGap: 8},
});

export default StatusLine;
