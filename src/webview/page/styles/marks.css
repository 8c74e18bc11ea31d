.hitherto-marks,
.hitherto-mark,
.hitherto-emphasis {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.hitherto-mark {
  --fill-opacity: 0.4;
}

[data-theme='dark'] .hitherto-mark {
  --fill-opacity: 0.3;
}

.hitherto-mark[data-color='yellow'] {
  color: var(--yellow);
}

.hitherto-mark[data-color='green'] {
  color: var(--green);
}

.hitherto-mark[data-color='blue'] {
  color: var(--blue);
}

.hitherto-mark[data-color='pink'] {
  color: var(--pink);
}

.hitherto-mark[data-color='none'],
.hitherto-emphasis {
  color: var(--accent);
}

.hitherto-emphasis {
  opacity: 0;
}

.hitherto-mark-line {
  position: absolute;
}

/* A font's box can be taller than a tight line, so the fill is limited to the line's height. */
.hitherto-mark-line::before {
  --overlap: max(0px, (100% - var(--line-height) * 1em + 1px) / 2);
  --inset: min(var(--overlap), 0.17em);

  content: '';
  position: absolute;
  inset: var(--inset) -1px;
  border-radius: 3px;
  background: currentColor;
  opacity: var(--fill-opacity, 1);
}

[data-flow='down'] .hitherto-mark-line::before {
  inset: 0 var(--inset);
}

.hitherto-mark[data-color='none'] .hitherto-mark-line::before {
  border-bottom: 2px solid;
  border-radius: 0;
  background: none;
  opacity: 0.7;
}

[data-flow='down'] .hitherto-mark[data-color='none'] .hitherto-mark-line::before {
  border-right: 2px solid;
  border-bottom: 0;
}

/* The note marker: a small speech bubble above the end of the passage. */
.hitherto-mark[data-has-note] .hitherto-mark-line:last-child::after {
  content: '';
  position: absolute;
  top: -3px;
  inset-inline-end: -7px;
  width: 9px;
  height: 9px;
  border: 1.5px solid var(--background);
  border-radius: 50%;
  border-end-start-radius: 2px;
  background: currentColor;
}
