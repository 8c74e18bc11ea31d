/** A comma that is outside parentheses and quotes separates two selectors. */
const SELECTOR_PATTERN = /(?:"[^"]*"|\((?:[^()]|\([^()]*\))*\)|[^,])+/g;

/** Justified text has wide gaps at a phone's measure, so it is set as the default style sets it. */
export function removeJustification(style: CSSStyleDeclaration): void {
  if (style.textAlign === 'justify') style.textAlign = 'var(--body-alignment)';
}

/** Returns whether `rule` now matches only descendants of `scope`. */
function scopeRule(rule: CSSRule | undefined, scope: string): boolean {
  if (!(rule instanceof CSSStyleRule)) return false;
  const selectors = rule.selectorText.match(SELECTOR_PATTERN) ?? [];
  rule.selectorText = selectors.map((selector) => `${scope} ${selector}`).join(',');
  removeJustification(rule.style);
  // The setter ignores a selector that does not parse.
  return rule.selectorText.startsWith(scope);
}

/**
 * Returns `css` limited to the descendants of `scope`. A shadow root would isolate it too, but
 * WebKit before iOS 17 cannot read a selection inside one.
 */
export function createScopedStyleSheet(css: string, scope: string): CSSStyleSheet {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  for (let index = sheet.cssRules.length - 1; index >= 0; index--) {
    if (!scopeRule(sheet.cssRules[index], scope)) sheet.deleteRule(index);
  }
  return sheet;
}
