import { postToHost } from './bridge';
import type { Paginator } from './Paginator';
import { getVisibleBounds } from './rects';

/** Dragging a handle changes the selection continuously; the host's menu waits for a pause. */
const REPORT_DELAY_MS = 120;

export function hasSelection(): boolean {
  return document.getSelection()?.isCollapsed === false;
}

export function listenToSelection(paginator: Paginator): void {
  let reportTimer = 0;
  let isReported = false;

  function readSelection() {
    const view = paginator.currentView;
    const domRange = hasSelection() ? document.getSelection()?.getRangeAt(0) : undefined;
    if (!view || !domRange) return null;
    const range = view.index.convertDomRange(domRange);
    const textRects = view.index.getDomRanges(range).flatMap((part) => [...part.getClientRects()]);
    const rect = getVisibleBounds(textRects);
    return rect && { chapterIndex: view.chapterIndex, range, rect };
  }

  function reportSelection() {
    const selection = readSelection();
    if (selection) postToHost({ type: 'selected', ...selection });
    else if (isReported) postToHost({ type: 'selectionCleared' });
    isReported = selection !== null;
  }

  function scheduleReport() {
    document.documentElement.toggleAttribute('data-has-selection', hasSelection());
    window.clearTimeout(reportTimer);
    reportTimer = window.setTimeout(reportSelection, hasSelection() ? REPORT_DELAY_MS : 0);
  }

  document.addEventListener('selectionchange', scheduleReport);
  window.addEventListener('resize', scheduleReport);
}
