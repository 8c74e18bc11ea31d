/*
 * What the theme and the page's size decide, whatever the book specifies. `> div` selects the spine
 * items that are not fixed-layout pages.
 */
.hitherto-content > div * {
  border-color: color-mix(in srgb, var(--text) 35%, transparent) !important;
}

.hitherto-content
  > div
  :is(div, p, section, blockquote, figure, table, hr, pre, h1, h2, h3, h4, h5, h6) {
  box-sizing: border-box !important;
  max-inline-size: 100% !important;
}

/* Side margins in em grow with a heading's size, and leave it no room on a phone. */
.hitherto-content > div :is(h1, h2, h3) {
  margin-inline: auto !important;
}

.hitherto-content pre,
.hitherto-content pre code {
  white-space: pre-wrap !important;
}

.hitherto-content [data-unfloated] {
  display: block !important;
  float: none !important;
  margin: 0.5em auto !important;
}

.hitherto-content [data-fitted] {
  font-size: var(--fitted-size) !important;
  overflow-wrap: anywhere;
}

.hitherto-content > div :is(img, svg) {
  box-sizing: border-box !important;
  max-width: min(100%, var(--text-width)) !important;
  max-height: calc(var(--text-height) - 0.6em) !important;
  object-fit: contain;
  break-inside: avoid !important;
  -webkit-user-drag: none;
}

/* Without this, the description would show in the image's box until the image arrives. */
.hitherto-content img:not([data-state='loaded'], [data-state='missing']) {
  visibility: hidden;
}

/* Line art is often black on transparent, and needs a light background. */
[data-theme='dark'] .hitherto-content > div :is(img[data-state='loaded'], svg) {
  background: #e4e4e7;
}

.hitherto-content > div[data-verse],
.hitherto-content > div :is(pre, [data-verse]) {
  text-indent: 1.5em hanging each-line !important;
}

/* A page of a comic or a fixed-layout book is scaled to the text area, and centred in it. */
.hitherto-content [data-plate] {
  position: relative;
  height: var(--text-height);
  contain: size;
  break-inside: avoid;
}

[data-flow='down'] .hitherto-content [data-plate] {
  block-size: var(--text-width) !important;
}

.hitherto-content [data-plate] img {
  --ratio: var(--aspect-ratio, 0.66);

  position: absolute;
  inset: 0;
  width: min(var(--text-width), var(--text-height) * var(--ratio)) !important;
  height: min(var(--text-height), var(--text-width) / var(--ratio)) !important;
  max-height: none !important;
  margin: auto !important;
}

/* A print page's marker has no number left, and would draw only its border. */
.hitherto-content [data-epub-type~='pagebreak']:empty {
  display: none !important;
}

/* See partialLayout.ts. */
.hitherto-content [data-last-block] ~ * {
  display: none !important;
}
