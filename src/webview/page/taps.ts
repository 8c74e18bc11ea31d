import { postToHost } from './bridge';
import type { ChapterView } from './ChapterView';
import type { Paginator } from './Paginator';
import { measureDistance, type Point } from './rects';
import { hasSelection } from './selection';

/** The share of the width, on each side, in which a tap turns the page. */
const EDGE_RATIO = 0.25;
/** Widens a footnote number to a touch target. */
const NOTE_TOLERANCE = 16;

function findLink(view: ChapterView, target: Element, point: Point): HTMLElement | undefined {
  const isNearPoint = (link: Element) =>
    measureDistance(point, link.getBoundingClientRect()) <= NOTE_TOLERANCE;
  const noteReferences = view.content.querySelectorAll<HTMLElement>(
    '[data-href][data-noteref], sup [data-href]',
  );
  return target.closest<HTMLElement>('[data-href]') ?? [...noteReferences].find(isNearPoint);
}

export function isOnButton({ target }: Event): boolean {
  return target instanceof Element && target.closest('button') !== null;
}

export function handleTap(paginator: Paginator, { target, clientX, clientY }: MouseEvent): void {
  const view = paginator.currentView;
  if (!view || !(target instanceof Element)) return;
  const point = { x: clientX, y: clientY };

  const link = findLink(view, target, point);
  if (link?.dataset.href) {
    const isNoteReference = link.hasAttribute('data-noteref');
    return postToHost({ type: 'linkTapped', href: link.dataset.href, isNoteReference });
  }
  const highlight = view.marks.findHighlightAt(point);
  if (highlight) return postToHost({ type: 'highlightTapped', ...highlight });

  const distanceToCenter = window.innerWidth / 2 - point.x;
  if (Math.abs(distanceToCenter) < window.innerWidth * (0.5 - EDGE_RATIO)) {
    return postToHost({ type: 'centerTapped' });
  }
  paginator.turnPage(paginator.getTurnDirection(distanceToCenter));
}

/** Clicks come from a mouse, a screen reader, and a finger that dismisses a selection. */
export function listenToClicks(viewport: HTMLElement, paginator: Paginator): void {
  let hadSelection = false;

  viewport.addEventListener('pointerdown', () => {
    hadSelection = hasSelection();
    postToHost({ type: 'touched' });
  });

  // Quick clicks at an edge turn pages, and must not count as a double click that selects a word.
  viewport.addEventListener('mousedown', (event) => {
    const edgeDistance = Math.min(event.clientX, window.innerWidth - event.clientX);
    if (event.detail > 1 && edgeDistance < window.innerWidth * EDGE_RATIO) event.preventDefault();
  });

  viewport.addEventListener('click', (event) => {
    // Android allows a navigation that the host is slow to deny, so none may start.
    event.preventDefault();
    if (isOnButton(event)) return;
    if (hasSelection() || hadSelection) {
      if (hadSelection && event.detail === 1) document.getSelection()?.removeAllRanges();
      hadSelection = false;
      return;
    }
    handleTap(paginator, event);
  });
}
