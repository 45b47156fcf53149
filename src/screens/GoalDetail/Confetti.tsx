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

/** It spreads sideways and stays within the ring's height, since the list would clip it above. */
const SIDE_ROOM = 60;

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
    transform: [{scale: 0.4 + progress.get() * 0.6}],
  }));

  const piece = (_: unknown, index: number) => {
    const angle = (index / PIECES) * 2 * Math.PI;
    const reach = index % 2 === 0 ? 47 : 39;
    return (
      <Circle
        key={index}
        cx={`${50 + reach * Math.cos(angle)}%`}
        cy={`${50 + reach * Math.sin(angle)}%`}
        r={4}
        fill={colors[index % colors.length]}
      />
    );
  };

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.area, burst]}>
      <Svg width="100%" height="100%">
        {Array.from({length: PIECES}, piece)}
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  area: {left: -SIDE_ROOM, right: -SIDE_ROOM, pointerEvents: 'none'},
});

export default Confetti;
