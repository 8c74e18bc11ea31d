/* What the reader's appearance and the page's size decide, whatever the book specifies. */
.hitherto-content {
  position: static !important;
  display: block !important;
  width: auto !important;
  min-width: 0 !important;
  max-width: none !important;
  height: auto !important;
  margin: 0 !important;
  padding: 0 !important;
  border: 0 !important;
  overflow: visible !important;
  columns: auto !important;
  font-size: 1rem !important;
  writing-mode: inherit !important;
}

.hitherto-content,
.hitherto-content :not(svg, svg *) {
  color: inherit !important;
  background: none !important;
  border-color: color-mix(in srgb, var(--text) 35%, transparent) !important;
}

.hitherto-content,
.hitherto-content :not(svg *, math, math *) {
  font-family: inherit !important;
  line-height: inherit !important;
}

.hitherto-content :is(div, p, section, blockquote, figure, table, hr, h1, h2, h3, h4, h5, h6, pre) {
  box-sizing: border-box !important;
  min-inline-size: 0 !important;
  max-inline-size: 100% !important;
}

.hitherto-content :is(h1, h2, h3, h4, h5, h6):not(svg *, math) {
  line-height: min(var(--line-height), 1.3) !important;
}

/* A raised or lowered glyph must not push its line away from the others. */
.hitherto-content :is(sub, sup):not(svg *, math) {
  line-height: 0 !important;
}

.hitherto-content :is(pre, code, kbd, samp):not(svg *, math) {
  font-family: ui-monospace, Menlo, monospace !important;
}

.hitherto-content pre,
.hitherto-content pre code {
  white-space: pre-wrap !important;
  overflow: visible !important;
}

.hitherto-content [data-wraps-anywhere] :is(td, th) {
  overflow-wrap: anywhere !important;
  white-space: normal !important;
}

.hitherto-content [data-href]:not(svg *) {
  color: var(--accent) !important;
  text-decoration: none;
}

.hitherto-content :is(img, svg) {
  box-sizing: border-box !important;
  max-width: min(100%, var(--text-width)) !important;
  max-height: calc(var(--text-height) - 0.6em) !important;
  object-fit: contain !important;
  break-inside: avoid !important;
  -webkit-user-drag: none;
}

/* Without this, the description would show in the image's box until the image arrives. */
.hitherto-content img:not([data-state='loaded'], [data-state='missing']) {
  visibility: hidden !important;
}

/* Line art is often black on transparent, and needs paper behind it. */
[data-theme='dark'] .hitherto-content :is(img[data-state='loaded'], svg) {
  background: #e4e4e7 !important;
}
