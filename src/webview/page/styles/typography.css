/* Defaults for what a book leaves unstyled. */
.hitherto-content {
  --body-alignment: start;

  text-align: var(--body-alignment);
  hyphens: auto;
  -webkit-hyphenate-limit-before: 3;
  -webkit-hyphenate-limit-after: 3;
  -webkit-hyphenate-limit-lines: 2;
  hyphenate-limit-chars: 6 3 3;
  overflow-wrap: break-word;
  orphans: 2;
  widows: 2;
  /* Keeps a tall glyph in its line's column: https://github.com/johnfactotum/foliate-js (paginator). */
  -webkit-line-box-contain: block glyphs replaced;
}

/* Characters of equal width justify without gaps. */
.hitherto-content:is(:lang(zh), :lang(ja)) {
  --body-alignment: justify;

  line-break: strict;
}

.hitherto-content p {
  margin: 0;
}

.hitherto-content p + p {
  text-indent: 1.25em;
}

.hitherto-content:lang(zh) p {
  text-indent: 2em;
}

.hitherto-content :is(h1, h2, h3, h4, h5, h6) {
  margin-block: 1.4em 0.7em;
  margin-inline: 0;
  font-size: 1em;
  line-height: min(var(--line-height), 1.3);
  text-indent: 0;
  hyphens: manual;
  break-inside: avoid;
  break-after: avoid;
}

.hitherto-content :is(h1, h2) {
  margin-block: 1.5em 1.1em;
  font-size: 1.25em;
  text-align: center;
}

.hitherto-content :is(h1, h2, h3) {
  overflow-wrap: normal;
}

.hitherto-content [data-verse-lines] > div {
  text-indent: 1.5em hanging;
}

.hitherto-content h3 {
  font-size: 1.1em;
}

.hitherto-content :is(blockquote, figure, dl, ol, ul, pre, table) {
  margin-block: 0.9em;
  margin-inline: 0;
}

.hitherto-content :is(blockquote, dd) {
  margin-inline: min(1.25em, 6%);
}

.hitherto-content :is(ol, ul) {
  padding-inline-start: 1.6em;
}

.hitherto-content li :is(ol, ul) {
  margin-block: 0;
}

.hitherto-content :is(figure, figcaption, caption) {
  text-align: center;
}

.hitherto-content :is(figcaption, caption) {
  font-size: 0.85em;
}

.hitherto-content :is(figure, tr) {
  break-inside: avoid;
}

.hitherto-content hr {
  inline-size: 20%;
  margin-block: 1.4em;
  margin-inline: auto;
  border: 0;
  border-block-start: 1px solid;
}

.hitherto-content table {
  border-collapse: collapse;
  font-size: 0.9em;
}

.hitherto-content :is(td, th) {
  padding: 0.15em 0.4em;
  vertical-align: top;
}

.hitherto-content :is(pre, code, kbd, samp) {
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.85em;
  hyphens: manual;
  tab-size: 2;
}

.hitherto-content pre code {
  font-size: inherit;
}

/* A raised or lowered glyph must not push its line away from the others. */
.hitherto-content :is(sub, sup, [data-noteref]) {
  line-height: 0;
}

.hitherto-content :is(sub, sup) {
  font-size: 0.72em;
}

.hitherto-content rt {
  line-height: 1;
}

.hitherto-content [data-href] {
  color: var(--accent);
}

.hitherto-content mark {
  background: color-mix(in srgb, var(--text) 12%, transparent);
  color: inherit;
}

.hitherto-content math[display='block'] {
  margin-block: 0.7em;
  break-inside: avoid;
}
