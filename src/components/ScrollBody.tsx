import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {GAP, GUTTER} from '../theme/sizes';

type ScrollBodyProps = ScrollViewProps & {ref?: Ref<ScrollView>};

const ScrollBody = (props: ScrollBodyProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
});

export default ScrollBody;
