/** A comma that is outside parentheses, brackets and quotes separates two selectors. */
const SELECTOR_PATTERN = /(?:"[^"]*"|\((?:[^()]|\([^()]*\))*\)|[^,])+/g;
const DOCUMENT_ROOT_PATTERN = /^(?:(?:html|:root)(?![\w-])\S*[\s>]*)?(?:body(?![\w-]))?/;

function scopeSelector(selector: string, scope: string): string {
  const [root = ''] = DOCUMENT_ROOT_PATTERN.exec(selector) ?? [];
  const remainder = selector.slice(root.length);
  return root.endsWith('body') || !remainder ? `${scope}${remainder}` : `${scope} ${remainder}`;
}

/** Justified text has wide gaps at a phone's measure, so it is set ragged, as in the default style. */
export function removeJustification(style: CSSStyleDeclaration): void {
  if (style.textAlign === 'justify') style.textAlign = 'var(--body-alignment)';
}

function scopeRules(parent: CSSStyleSheet | CSSMediaRule, scope: string): void {
  for (let index = parent.cssRules.length - 1; index >= 0; index--) {
    const rule = parent.cssRules[index];
    if (rule instanceof CSSMediaRule) {
      scopeRules(rule, scope);
    } else if (rule instanceof CSSStyleRule && !rule.cssRules?.length) {
      const selectors = rule.selectorText.match(SELECTOR_PATTERN) ?? [];
      rule.selectorText = selectors.map((text) => scopeSelector(text.trim(), scope)).join(', ');
      removeJustification(rule.style);
      // The setter ignores a selector that does not parse, which would leave the rule unscoped.
      if (!rule.selectorText.startsWith(scope)) parent.deleteRule(index);
    } else {
      parent.deleteRule(index);
    }
  }
}

/**
 * Returns `css` limited to the element that matches `scope`, which takes the role of the book's
 * `body`. A shadow root would isolate it too, but WebKit before iOS 17 cannot read a selection there.
 */
export function createScopedStyleSheet(css: string, scope: string): CSSStyleSheet {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  scopeRules(sheet, scope);
  return sheet;
}
