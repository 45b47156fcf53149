import type {GestureResponderEvent} from 'react-native';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 20;

let lastTap: {control: string; time: number; x: number; y: number} | undefined;

/**
 * False for the second tap of a double tap, if another control has come under
 * the finger since the first. One control, such as a key, takes any number.
 */
export const acceptTap = (
  control: string,
  event?: GestureResponderEvent,
): boolean => {
  // A press from a screen reader or a keyboard has no place.
  if (!event?.nativeEvent?.pageX) {
    return true;
  }
  const tap = {
    control,
    time: event.timeStamp,
    x: event.nativeEvent.pageX,
    y: event.nativeEvent.pageY,
  };
  const isStray =
    lastTap !== undefined &&
    lastTap.control !== control &&
    Math.abs(tap.time - lastTap.time) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < SAME_SPOT;
  if (!isStray) {
    lastTap = tap;
  }
  return !isStray;
};
