import {useEffect, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';

type RingProps = PropsWithChildren<{percent: number; size: number}>;

const THICKNESS = 12;
const FILL_MS = 800;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const Ring = ({percent, size, children}: RingProps) => {
  const palette = usePalette();
  const radius = (size - THICKNESS) / 2;
  const length = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: THICKNESS,
  };

  const filled = useSharedValue(0);
  useEffect(() => {
    filled.set(withTiming(percent / 100, {duration: FILL_MS}));
  }, [filled, percent]);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filled.get()),
  }));

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.track} />
          <AnimatedCircle
            {...circle}
            animatedProps={arc}
            stroke={palette.primary}
            strokeDasharray={[length, length]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  fromTheTop: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default Ring;
