/**
 * A phone keeps the layout of a screen that another covers. The browser's navigator gives it
 * `display: none`, in which a list measures each row as 0 high and so renders all of its rows.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
