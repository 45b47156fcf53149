import {useRef, useState, type PropsWithChildren, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import Tappable from '../../components/forms/Tappable';
import {usePalette} from '../../contexts/ThemeContext';
import {CORNER, GAP, GUTTER} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';

type SwipeRowProps = PropsWithChildren<{
  onEdit: () => void;
  onDelete: () => void;
}>;

const ACTIONS = [
  {name: 'edit', label: 'Edit'},
  {name: 'delete', label: 'Delete'},
];

/** Only one row is open at a time, in whichever list. */
let openRow: RefObject<SwipeableMethods | null> | undefined;

/** Tap to edit; swipe for Edit and Delete. A screen reader gets both as actions. */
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
      focusable={false}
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

  const buttons = () => (
    <View aria-hidden={!isSwiped} style={styles.buttons}>
      {button('Edit', palette.primary, onEdit)}
      {button('Delete', palette.bad, onDelete)}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={buttons}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}>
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
  row: {paddingHorizontal: GUTTER, paddingVertical: GAP / 2},
  buttons: {
    flexDirection: 'row',
    gap: 6,
    paddingRight: GUTTER,
    paddingVertical: GAP / 2,
  },
  button: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: CORNER,
  },
});

export default SwipeRow;
