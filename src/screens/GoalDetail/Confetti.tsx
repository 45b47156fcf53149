import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';

const PIECES = 30;
const BURST_MS = 2200;

/** One burst from the ring. With reduced motion, the animation skips to its invisible end. */
const Confetti = () => {
  const {topStone, primary, good} = usePalette();
  const colors = [topStone, primary, good];

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {duration: BURST_MS, easing: Easing.out(Easing.quad)}),
    );
  }, [progress]);
  const burst = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 6,
    transform: [
      {scale: 0.9 + progress.get() * 0.7},
      {rotate: `${progress.get() * 25}deg`},
    ],
  }));

  const piece = (_: unknown, index: number) => {
    const angle = (index / PIECES) * 2 * Math.PI;
    const reach = index % 2 === 0 ? 47 : 39;
    return (
      <Circle
        key={index}
        cx={reach * Math.cos(angle)}
        cy={reach * Math.sin(angle)}
        r={1.5}
        fill={colors[index % colors.length]}
      />
    );
  };

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.untouchable, burst]}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {Array.from({length: PIECES}, piece)}
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
});

export default Confetti;
