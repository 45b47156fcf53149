import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {fittedSize, type Size} from '../../rules/photos/fitting';
import type {Photo} from '../../rules/records/records';
import {useMeasuredSize} from './useMeasuredSize';
import VaultImage from './VaultImage';

type ZoomablePhotoProps = {
  photo: Photo;
  /** Lets any part of it be brought to the middle, to line it up with another. Otherwise its edges stop at the frame's. */
  movesFreely?: boolean;
};

const MOST_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2;

/** An image is decoded at its laid-out size, so it is laid out larger to stay sharp when zoomed. */
const OVERSIZE = 2;

const ZoomablePhoto = ({photo, movesFreely}: ZoomablePhotoProps) => {
  const [frame, onLayout] = useMeasuredSize();
  const picture = fittedSize(photo, frame);
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const withinReach = (offset: number, side: keyof Size): number => {
    'worklet';
    const covered = movesFreely ? 0 : frame[side];
    const slack = Math.max(0, picture[side] * zoom.get() - covered) / 2;
    return clamp(offset, -slack, slack);
  };

  const moveBy = (right: number, down: number): void => {
    'worklet';
    x.set(withinReach(x.get() + right, 'width'));
    y.set(withinReach(y.get() + down, 'height'));
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const next = clamp(zoom.get() * scaleChange, 1, MOST_ZOOM);
      const growth = next / zoom.get() - 1;
      zoom.set(next);
      // What is between the fingers stays there.
      moveBy(
        (frame.width / 2 + x.get() - focalX) * growth,
        (frame.height / 2 + y.get() - focalY) * growth,
      );
    },
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => moveBy(changeX, changeY),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      const isUntouched = zoom.get() === 1 && x.get() === 0 && y.get() === 0;
      zoom.set(withTiming(isUntouched ? DOUBLE_TAP_ZOOM : 1));
      x.set(withTiming(0));
      y.set(withTiming(0));
    },
  });

  const placement = useAnimatedStyle(() => ({
    transform: [
      {translateX: withinReach(x.get(), 'width')},
      {translateY: withinReach(y.get(), 'height')},
      {scale: zoom.get() / OVERSIZE},
    ],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, drag, doubleTap)}>
      <View collapsable={false} onLayout={onLayout} style={styles.frame}>
        <Animated.View style={[styles.content, placement]}>
          <VaultImage photo={photo} fit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: {
    position: 'absolute',
    width: `${OVERSIZE * 100}%`,
    height: `${OVERSIZE * 100}%`,
  },
});

export default ZoomablePhoto;
