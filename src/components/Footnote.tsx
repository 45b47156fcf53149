import {StyleSheet} from 'react-native';
import AppText from './AppText';

type FootnoteProps = {children: string};

const Footnote = ({children}: FootnoteProps) => (
  <AppText type="caption" color="muted" style={styles.footnote}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  footnote: {marginHorizontal: 4},
});

export default Footnote;
