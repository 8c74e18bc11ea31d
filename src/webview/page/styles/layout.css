:root {
  --block-margin: 8px;

  background: var(--background);
  color: var(--text);
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

.hitherto-viewport {
  position: fixed;
  inset: 0;
  overflow: clip;
}

/* `touch-action` applies only up to the nearest scroll container, which a chapter is. */
.hitherto-viewport,
.hitherto-chapter {
  touch-action: none;
}

.hitherto-chapter,
.hitherto-track {
  position: absolute;
  top: 0;
  left: 0;
  width: var(--page-width);
  height: var(--page-height);
}

.hitherto-chapter {
  --text-width: calc(var(--page-width) - 2 * var(--side-margin));
  --text-height: calc(var(--page-height) - 2 * var(--block-margin));

  overflow: hidden;
  font: var(--font-size) / var(--line-height) var(--font-family);
}

/* The current chapter covers its neighbours, so it receives every touch. */
.hitherto-chapter[aria-hidden='true'] {
  z-index: -1;
}

.hitherto-chapter[data-has-only-plates] {
  --side-margin: 0px !important;
}

/* Unlike `hidden`, `clip` cannot be scrolled by dragging a selection handle to the edge. */
[data-has-selection] .hitherto-chapter {
  overflow: clip;
}

.hitherto-track {
  will-change: transform;
}

/* WebKit creates no columns for `column-count: 1`, so the size of a column is given instead. */
.hitherto-columns {
  position: absolute;
  inset-block-start: 0;
  inset-inline-start: 0;
  width: var(--text-width);
  height: var(--text-height);
  padding: var(--block-margin) var(--side-margin);
  /*
   * Extends the box under the later columns. Chromium otherwise resolves a point in their margins
   * against the first column, and a selection dragged there runs back to the first page.
   */
  padding-inline-end: calc(1000 * var(--page-width));
  column-width: var(--text-width);
  column-gap: calc(2 * var(--side-margin));
  column-fill: auto;
  /* Replaced for each page. Adding the first clip after a layout would repeat that layout. */
  clip-path: inset(0);
}

[data-flow='left'] {
  direction: rtl;
}

[data-flow='down'] .hitherto-columns {
  writing-mode: vertical-rl;
  column-width: var(--text-height);
  column-gap: calc(2 * var(--block-margin));
}

::selection {
  background: color-mix(in srgb, var(--accent) 30%, transparent);
}

.hitherto-screen-reader-controls button {
  position: fixed;
  top: 0;
  z-index: 1;
  width: 44px;
  height: 44px;
  overflow: hidden;
  opacity: 0;
  pointer-events: none;
  user-select: none;
}

.hitherto-screen-reader-controls button:nth-child(1) {
  left: calc(50% - 22px);
}

.hitherto-screen-reader-controls button:nth-child(3) {
  right: 0;
}
