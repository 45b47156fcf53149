import {useRef, useState, type PropsWithChildren, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {usePalette} from '../../contexts/ThemeContext';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import Tappable from '../forms/Tappable';

type SwipeRowProps = PropsWithChildren<{
  onEdit: () => void;
  onDelete: () => void;
}>;

const ACTIONS = [
  {name: 'edit', label: 'Edit'},
  {name: 'delete', label: 'Delete'},
];

const BUTTON_WIDTH = 80;

/** Only one row is open at a time, in whichever list. */
let openRow: RefObject<SwipeableMethods | null> | undefined;

/** For a `GroupedCell`. Tap to edit; swipe for Edit and Delete. A screen reader gets both as actions. */
const SwipeRow = ({onEdit, onDelete, children}: SwipeRowProps) => {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const startSwipe = (): void => {
    if (openRow !== row) {
      openRow?.current?.close();
    }
    openRow = row;
    setIsSwiped(true);
  };

  const button = (label: string, backgroundColor: string, act: () => void) => (
    <Tappable
      onPress={() => {
        row.current?.close();
        act();
      }}
      style={[styles.button, {backgroundColor}]}>
      <AppText
        type="label"
        color="onPrimary"
        maxFontSizeMultiplier={PINNED_GROWTH}>
        {label}
      </AppText>
    </Tappable>
  );

  // Their room is kept for Swipeable to measure, but few rows ever need them drawn.
  const buttons = () => (
    <View style={styles.buttons}>
      {isSwiped && button('Edit', palette.primary, onEdit)}
      {isSwiped && button('Delete', palette.bad, onDelete)}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={buttons}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={{backgroundColor: palette.card}}>
      <Tappable
        onPress={isSwiped ? undefined : onEdit}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' ? onDelete() : onEdit()
        }>
        {children}
      </Tappable>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', width: 2 * BUTTON_WIDTH},
  button: {width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center'},
});

export default SwipeRow;
