/**
 * Detects the second tap of a double tap when the first has replaced the control under the finger,
 * as any change of screen, step, sheet or toast can. The state is global, as the touch screen is.
 */
import type { GestureResponderEvent } from 'react-native';

/** From the start of one touch to the start of the next. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Under half of a touch target, so that taps on adjacent controls are farther apart. */
const DOUBLE_TAP_RADIUS = 20;

interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

let currentTouch: Touch | null = null;
let previousPress: { touch: Touch; controlId: string } | null = null;

function isDoubleTap(first: Touch, second: Touch): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * A handler for onStartShouldSetResponderCapture that claims nothing. It keeps the event's own
 * timestamp, because a slow render can delay the handler by more than DOUBLE_TAP_TIMEOUT_MS.
 */
export function recordTouchStart({ nativeEvent }: GestureResponderEvent): false {
  const { pageX, pageY, timestamp } = nativeEvent;
  currentTouch = { pageX, pageY, timestamp };
  return false;
}

/**
 * Returns false for a press that completes a double tap begun on a control other than controlId.
 * A press with no touch, as from a keyboard, is always accepted.
 */
export function acceptPress(controlId: string): boolean {
  const touch = currentTouch;
  currentTouch = null;
  if (
    touch &&
    previousPress &&
    previousPress.controlId !== controlId &&
    isDoubleTap(previousPress.touch, touch)
  ) {
    return false;
  }
  previousPress = touch && { touch, controlId };
  return true;
}
