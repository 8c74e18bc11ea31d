import type { Paginator } from './Paginator';
import { hasSelection } from './selection';
import { handleTap, isOnButton } from './taps';

const DRAG_THRESHOLD = 10;
/** A finger that rests this long before it moves is starting a selection. */
const LONG_PRESS_MS = 450;
const TURN_DISTANCE_RATIO = 0.25;
/** In pixels per millisecond. */
const FLICK_VELOCITY = 0.2;
const VELOCITY_WINDOW_MS = 100;

interface Gesture {
  start: PointerEvent;
  moves: PointerEvent[];
  isDragging: boolean;
}

function isLongPress({ start }: Gesture, event: PointerEvent): boolean {
  return event.timeStamp - start.timeStamp > LONG_PRESS_MS;
}

function shouldTurnPage({ start, moves }: Gesture, release: PointerEvent): boolean {
  const distance = release.clientX - start.clientX;
  const earlier =
    moves.find((move) => release.timeStamp - move.timeStamp <= VELOCITY_WINDOW_MS) ?? release;
  const elapsedMs = Math.max(release.timeStamp - earlier.timeStamp, 1);
  const velocity = (release.clientX - earlier.clientX) / elapsedMs;
  if (Math.abs(velocity) > FLICK_VELOCITY) return Math.sign(velocity) === Math.sign(distance);
  return Math.abs(distance) > window.innerWidth * TURN_DISTANCE_RATIO;
}

/** Tells taps and swipes apart from the long press that selects text. */
export function listenToTouches(viewport: HTMLElement, paginator: Paginator): void {
  let gesture: Gesture | null = null;
  let isTouchHandled = false;

  function cancelGesture() {
    gesture = null;
    paginator.cancelDrag();
  }

  viewport.addEventListener('pointerdown', (event) => {
    cancelGesture();
    if (!event.isPrimary || event.pointerType === 'mouse' || hasSelection()) return;
    gesture = { start: event, moves: [event], isDragging: false };
  });

  viewport.addEventListener('pointermove', (event) => {
    if (event.pointerId !== gesture?.start.pointerId) return;
    if (hasSelection()) return cancelGesture();
    const distance = event.clientX - gesture.start.clientX;
    if (!gesture.isDragging) {
      const verticalDistance = Math.abs(event.clientY - gesture.start.clientY);
      if (Math.hypot(distance, verticalDistance) < DRAG_THRESHOLD) return;
      const isVertical = verticalDistance > 2 * Math.abs(distance);
      if (isVertical || isLongPress(gesture, event)) return cancelGesture();
      gesture.isDragging = true;
    }
    gesture.moves.push(event);
    paginator.dragPage(distance);
  });

  viewport.addEventListener('pointerup', (event) => {
    const isTap =
      gesture?.isDragging === false && !isLongPress(gesture, event) && !isOnButton(event);
    isTouchHandled = isTap || gesture?.isDragging === true;
    if (isTap) handleTap(paginator, event);
    if (gesture?.isDragging && shouldTurnPage(gesture, event)) {
      paginator.turnPage(paginator.getTurnDirection(event.clientX - gesture.start.clientX));
    }
    cancelGesture();
  });

  viewport.addEventListener('pointercancel', cancelGesture);

  // This prevents the click, and keeps iOS from selecting a word when two taps follow quickly.
  viewport.addEventListener('touchend', (event) => {
    if (isTouchHandled && event.cancelable) event.preventDefault();
    isTouchHandled = false;
  });
}
