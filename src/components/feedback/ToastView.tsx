import {StyleSheet, View} from 'react-native';
import Animated, {
  BounceIn,
  FadeInDown,
  ReduceMotion,
} from 'react-native-reanimated';
import {UNDO_FAILED, useShowToast, useToast} from '../../contexts/ToastContext';
import {GAP, GUTTER, READABLE_WIDTH} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import Tappable from '../forms/Tappable';
import Icon from '../Icon';
import Card from '../layout/Card';
import Stones from '../progress/Stones';

const ON_TOAST = {color: 'card', maxFontSizeMultiplier: PINNED_GROWTH} as const;

const STONES_LAND = BounceIn.delay(200).reduceMotion(ReduceMotion.System);

/** Floats over the bottom of its parent. */
const ToastView = () => {
  const toast = useToast();
  const showToast = useShowToast();
  const lines = toast?.lines ?? [];
  if (!toast) {
    return null;
  }

  const undo = (): void => {
    const {onUndo} = toast;
    showToast(
      onUndo?.() ? null : {title: UNDO_FAILED, isProblem: true, onUndo},
    );
  };

  return (
    <Animated.View entering={FadeInDown} role="status" style={styles.floating}>
      <Card fill="text" style={styles.card}>
        <Tappable
          accessibilityHint="Dismisses this message"
          onPress={() => showToast(null)}
          style={styles.message}>
          {toast.milestones ? (
            <Animated.View entering={STONES_LAND}>
              <Card style={styles.stones}>
                <Stones milestones={toast.milestones} size={32} />
              </Card>
            </Animated.View>
          ) : (
            <Icon
              name={toast.isProblem ? 'alert-circle' : 'checkmark-circle'}
              color="card"
            />
          )}
          <View style={styles.lines}>
            <AppText type="figure" {...ON_TOAST}>
              {toast.title}
            </AppText>
            {lines.map((line, index) => (
              <AppText key={index} type="caption" {...ON_TOAST}>
                {line}
              </AppText>
            ))}
          </View>
        </Tappable>
        {toast.onUndo && (
          <Tappable onPress={undo} style={styles.undo}>
            <AppText type="figure" {...ON_TOAST}>
              Undo
            </AppText>
          </Tappable>
        )}
      </Card>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: GUTTER,
  },
  card: {flexDirection: 'row', gap: GAP, paddingVertical: 8},
  message: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP},
  stones: {paddingHorizontal: 6, paddingVertical: 6},
  lines: {flex: 1},
  undo: {alignItems: 'center', justifyContent: 'center'},
});

export default ToastView;
