import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next: a gap of up to 300 ms, and the second touch itself. */
const DOUBLE_TAP_MS = 400;

/** How far a finger strays within a double tap. Neighbouring controls are 44 points apart. */
const DOUBLE_TAP_RADIUS = 30;

/** A phone's touch or a browser's click. A key or a screen reader gives neither place nor time. */
interface NativeTap {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  type?: string;
  pointerType?: string;
  /** A click's place in its run of clicks. */
  detail?: number;
}

/** The latest tap that counted, on any control of any screen. */
let latest = { x: NaN, y: NaN, time: NaN, control: '' };

/** A browser counts the clicks of a mouse itself. Only time and place tell for a finger. */
function isCountedAsFirst({ type, pointerType, detail = 1 }: NativeTap): boolean {
  return (type === 'click' || type === 'mousedown') && pointerType !== 'touch' && detail < 2;
}

/**
 * Gives a control its check for the second half of a double tap, which lands on whatever the first
 * half put under the finger. A repeatable control accepts both halves if both were its own.
 */
export function useDoubleTapCheck(
  isRepeatable: boolean,
): (event?: GestureResponderEvent) => boolean {
  const control = useId();
  return (event) => isSecondTap(event, control, isRepeatable);
}

function isSecondTap(
  event: GestureResponderEvent | undefined,
  control: string,
  isRepeatable: boolean,
): boolean {
  const native: NativeTap = event?.nativeEvent ?? {};
  // The event's own time, since the first tap's work may hold up the second's delivery.
  const { pageX: x = NaN, pageY: y = NaN, timestamp: time = event?.timeStamp ?? NaN } = native;
  const isSecond =
    Math.abs(time - latest.time) <= DOUBLE_TAP_MS &&
    Math.hypot(x - latest.x, y - latest.y) <= DOUBLE_TAP_RADIUS &&
    !isCountedAsFirst(native) &&
    !(isRepeatable && control === latest.control);
  if (!isSecond) latest = { x, y, time, control };
  return isSecond;
}
