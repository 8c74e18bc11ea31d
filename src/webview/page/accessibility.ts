import { postToHost } from './bridge';
import { createElement } from './dom';
import type { Paginator } from './Paginator';
import { hasSelection } from './selection';

export function listenToKeys(paginator: Paginator): void {
  document.addEventListener('keydown', (event) => {
    const directions = {
      ArrowLeft: paginator.getTurnDirection(1),
      ArrowRight: paginator.getTurnDirection(-1),
      ArrowUp: 'backward',
      ArrowDown: 'forward',
      PageUp: 'backward',
      PageDown: 'forward',
    } as const;
    if (!(event.key in directions) || event.shiftKey) return;
    event.preventDefault();
    paginator.turnPage(directions[event.key as keyof typeof directions]);
  });
}

/** A screen reader takes over taps and swipes, so each gesture also has a hidden button. */
export function createScreenReaderControls(paginator: Paginator): HTMLElement {
  const actions = {
    'Reading controls': () => postToHost({ type: 'centerTapped' }),
    'Previous page': () => paginator.turnPage('backward'),
    'Next page': () => paginator.turnPage('forward'),
  };
  const buttons = Object.entries(actions).map(([label, runAction]) => {
    // A text label would load a system font before first text.
    const button = createElement('button', '');
    button.setAttribute('aria-label', label);
    button.onclick = runAction;
    return button;
  });
  return createElement('nav', 'hitherto-screen-reader-controls', ...buttons);
}

/** A screen reader scrolls to the text that it speaks. That scroll is replaced by page turns. */
export function followScreenReader(viewport: HTMLElement, paginator: Paginator): void {
  const handleScroll = ({ target }: Event) => {
    if (!(target instanceof HTMLElement) || target !== paginator.currentView?.element) return;
    const turnCount = Math.ceil(
      Math.max(
        Math.abs(target.scrollLeft) / target.clientWidth,
        target.scrollTop / target.clientHeight,
      ) - 0.01,
    );
    target.scrollTo(0, 0);
    if (hasSelection()) return;
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex++) paginator.turnPage('forward');
  };
  viewport.addEventListener('scroll', handleScroll, { capture: true });
}
