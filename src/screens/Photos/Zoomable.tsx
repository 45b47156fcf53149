import {useState, type PropsWithChildren} from 'react';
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

const MOST_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;

/** An image is decoded at its laid-out size, so it is laid out larger to stay sharp when zoomed. */
const OVERSIZE = 2;

/** Keeps the content's edges from being dragged into view. */
const withinEdges = (offset: number, side: number, zoom: number): number => {
  'worklet';
  const slack = (side * (zoom - 1)) / 2;
  return clamp(offset, -slack, slack);
};

const Zoomable = ({children}: PropsWithChildren) => {
  const [{width, height}, setFrame] = useState({width: 0, height: 0});
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: event =>
      zoom.set(clamp(zoom.get() * event.scaleChange, 1, MOST_ZOOM)),
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      x.set(withinEdges(x.get() + event.changeX, width, zoom.get()));
      y.set(withinEdges(y.get() + event.changeY, height, zoom.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () =>
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM)),
  });

  const placement = useAnimatedStyle(() => ({
    transform: [
      {translateX: withinEdges(x.get(), width, zoom.get())},
      {translateY: withinEdges(y.get(), height, zoom.get())},
      {scale: zoom.get() / OVERSIZE},
    ],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}>
        <Animated.View style={[styles.content, placement]}>
          {children}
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

export default Zoomable;
