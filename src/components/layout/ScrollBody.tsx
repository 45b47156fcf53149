import {useRef, type RefObject} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {useFocusedFieldInView} from '../../hooks/useFocusedFieldInView';
import {GAP, GUTTER} from '../../theme/sizes';
import {useUnderBar} from './useUnderBar';

type ScrollBodyProps = Pick<ScrollViewProps, 'children'> & {
  ref?: RefObject<ScrollView | null>;
};

const ScrollBody = ({ref, children}: ScrollBodyProps) => {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const content = useRef<View>(null);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...useUnderBar(styles.grow)}
      {...useFocusedFieldInView(scroller, content)}>
      <View ref={content} style={[styles.grow, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  content: {gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 4},
});

export default ScrollBody;
