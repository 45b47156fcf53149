import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/sizes';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';
import StonesMark from '../StonesMark';

/** Children are its buttons. With no icon, it shows the app's mark. */
type EmptyStateProps = PropsWithChildren<{
  icon?: IconName;
  title: string;
  message: string;
}>;

/** Fills a screen that has nothing else to show, and says what to do next. */
const EmptyState = ({icon, title, message, children}: EmptyStateProps) => (
  <View style={styles.centered}>
    {icon ? <Icon name={icon} size={56} /> : <StonesMark />}
    <AppText type="title" role="heading" centered>
      {title}
    </AppText>
    <AppText color="muted" centered style={styles.message}>
      {message}
    </AppText>
    <View style={styles.buttons}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
  },
  message: {maxWidth: 340},
  buttons: {width: '100%', maxWidth: 260, gap: 4, marginTop: GAP},
});

export default EmptyState;
