/** Where on the screen a finger landed. */
export type TapPlace = {pageX: number; pageY: number};

const DOUBLE_TAP_MS = 450;
const SAME_SPOT = 20;

let lastTap: (TapPlace & {control: string; time: number}) | undefined;

/**
 * False for the second tap of a double tap, if another control has come under
 * the finger since the first. One control, such as a key, takes any number.
 */
export const acceptTap = (control: string, place?: TapPlace): boolean => {
  // A press from a screen reader or a keyboard has no place.
  if (!place?.pageX) {
    return true;
  }
  const {pageX, pageY} = place;
  const time = Date.now();
  const isStray =
    lastTap !== undefined &&
    lastTap.control !== control &&
    Math.abs(time - lastTap.time) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < SAME_SPOT;
  if (!isStray) {
    lastTap = {control, time, pageX, pageY};
  }
  return !isStray;
};
