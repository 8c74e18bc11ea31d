import type { Paginator } from './Paginator';
import { hasSelection } from './selection';

const DRAG_THRESHOLD = 8;
/** A finger that rests this long before it moves is starting a selection. */
const LONG_PRESS_MS = 450;
const TURN_DISTANCE_RATIO = 0.25;
/** In pixels per millisecond. */
const FLICK_VELOCITY = 0.2;
const VELOCITY_WINDOW_MS = 100;

interface Gesture {
  start: PointerEvent;
  recentMoves: PointerEvent[];
  isDragging: boolean;
}

function shouldTurnPage({ start, recentMoves }: Gesture, release: PointerEvent): boolean {
  const distance = release.clientX - start.clientX;
  const earlier =
    recentMoves.find((move) => release.timeStamp - move.timeStamp <= VELOCITY_WINDOW_MS) ?? release;
  const elapsedMs = Math.max(release.timeStamp - earlier.timeStamp, 1);
  const velocity = (release.clientX - earlier.clientX) / elapsedMs;
  if (Math.abs(velocity) > FLICK_VELOCITY) return Math.sign(velocity) === Math.sign(distance);
  return Math.abs(distance) > window.innerWidth * TURN_DISTANCE_RATIO;
}

/** Moves the page with one finger. A mouse selects text instead, as it does elsewhere. */
export function listenToSwipes(viewport: HTMLElement, paginator: Paginator): void {
  let gesture: Gesture | null = null;

  function cancelGesture() {
    gesture = null;
    paginator.cancelDrag();
  }

  viewport.addEventListener('pointerdown', (event) => {
    cancelGesture();
    if (!event.isPrimary || event.pointerType === 'mouse' || hasSelection()) return;
    gesture = { start: event, recentMoves: [event], isDragging: false };
  });

  viewport.addEventListener('pointermove', (event) => {
    if (event.pointerId !== gesture?.start.pointerId) return;
    if (hasSelection()) return cancelGesture();
    const distance = event.clientX - gesture.start.clientX;
    if (!gesture.isDragging) {
      if (Math.abs(distance) < DRAG_THRESHOLD) return;
      const isVertical = Math.abs(event.clientY - gesture.start.clientY) > 2 * Math.abs(distance);
      const isLongPress = event.timeStamp - gesture.start.timeStamp > LONG_PRESS_MS;
      if (isVertical || isLongPress) return cancelGesture();
      gesture.isDragging = true;
    }
    gesture.recentMoves = [...gesture.recentMoves.slice(-15), event];
    paginator.dragPage(distance);
  });

  viewport.addEventListener('pointerup', (event) => {
    if (gesture?.isDragging && shouldTurnPage(gesture, event)) {
      paginator.turnPage(paginator.getTurnDirection(event.clientX - gesture.start.clientX));
    }
    cancelGesture();
  });

  viewport.addEventListener('pointercancel', cancelGesture);

  // Cancelling `touchend` stops the click that an engine sends after a very short drag.
  let wasDragging = false;
  viewport.addEventListener('pointerup', () => (wasDragging = !!gesture?.isDragging), true);
  viewport.addEventListener('touchend', (event) => {
    if (wasDragging && event.cancelable) event.preventDefault();
  });
}
