import {useState, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import Backdrop from './Backdrop';

/** The backdrop, with children side by side, clear of the notch, the home bar and the keyboard. */
const Stage = ({children}: PropsWithChildren) => {
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An iOS sheet starts this far down the window.
      keyboardVerticalOffset={windowHeight - height}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.stage}>
      <Backdrop />
      <SafeAreaView style={styles.panes}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1},
  panes: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
});

export default Stage;
