/* A fixed-layout page fills one column. Containment keeps it whole and clips its content. */
fixed-page {
  display: block;
  position: relative;
  width: var(--text-width);
  height: var(--text-height);
  contain: strict;
  break-inside: avoid;
}

/* The book's viewport, with a browser's defaults in place of the reader's appearance. */
fixed-viewport {
  --body-alignment: justify;

  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%) scale(var(--scale, 1));
  contain: strict;
  container-type: size;
  background: white;
  color: black;
  font: 16px serif;
  writing-mode: horizontal-tb;
  text-align: start;
  hyphens: manual;
  overflow-wrap: normal;
  -webkit-line-box-contain: initial;
}

fixed-body {
  display: flow-root;
  width: 100%;
  height: 100%;
}

/* Cancels typography.css, whose selectors are all less specific. */
.hitherto-content fixed-viewport[data-stylesheets] :not(fixed-body, img, svg, svg *) {
  all: revert-layer;
}

/* A background image is not inherited. */
fixed-viewport * {
  --background-image: initial;
}

fixed-viewport [hidden] {
  display: none !important;
}

/* A bitmap from inside an SVG precedes that SVG, whose text is drawn over it. */
fixed-viewport [data-svg-image] {
  position: absolute !important;
  inset: 0 !important;
  width: 100% !important;
  height: 100% !important;
  object-fit: contain;
}

fixed-viewport [data-svg-image] + svg {
  position: relative;
}

/* The artwork would cover marks that are behind the text. */
[data-has-fixed-pages] .hitherto-marks {
  z-index: 1;
}
