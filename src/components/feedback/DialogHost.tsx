import {useCallback, useState, type PropsWithChildren} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {DialogContext, type Question} from '../../contexts/DialogContext';
import {useIsInFront} from '../../contexts/InFrontContext';
import Dialog from './Dialog';

/** Draws a screen's dialogs inside it. A system alert would stay above the app lock. */
const DialogHost = ({children}: PropsWithChildren) => {
  const [question, setQuestion] = useState<Question | null>(null);
  const isInFront = useIsInFront();
  const close = useCallback(() => setQuestion(null), []);
  const ask = useCallback((next: Question) => {
    Keyboard.dismiss();
    setQuestion(next);
  }, []);

  return (
    <DialogContext value={ask}>
      <View aria-hidden={question !== null} style={styles.screen}>
        {children}
      </View>
      {question && isInFront && <Dialog question={question} onClose={close} />}
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default DialogHost;
