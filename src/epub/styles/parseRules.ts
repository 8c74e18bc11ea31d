export type Declaration = [property: string, value: string];

export interface Rule {
  selectorList: string;
  declarations: Declaration[];
}

const COMMENT_PATTERN = /\/\*[^]*?(?:\*\/|$)|<!--|-->|\ufeff/g;
/** Text up to the next brace that is outside a string, then that brace. */
const BLOCK_TOKEN_PATTERN = /((?:[^{}"']+|"[^"\n]*"|'[^'\n]*'|["'])*)([{}]|$)/g;
const SCREEN_MEDIA_PATTERN = /^@media\s+(?:only\s+)?(?:all|screen)\s*(?:,|$)/i;

/**
 * Lists the style rules that apply on every screen, in linear time and skipping what it cannot read.
 * The output is rebuilt from an allowlist, so safety does not depend on exact parsing.
 */
export function parseRules(source: string): Rule[] {
  const rules: Rule[] = [];
  const openPreludes: string[] = [];
  /** Counts the open blocks other than screen media queries. */
  let depth = 0;
  for (const [, text = '', brace] of source
    .replace(COMMENT_PATTERN, '')
    .matchAll(BLOCK_TOKEN_PATTERN)) {
    if (brace === '{') {
      // Statements such as @import end with a semicolon.
      const prelude = text.slice(text.lastIndexOf(';') + 1).trim();
      openPreludes.push(prelude);
      if (!SCREEN_MEDIA_PATTERN.test(prelude)) depth++;
      continue;
    }
    const prelude = openPreludes.pop();
    if (prelude === undefined || SCREEN_MEDIA_PATTERN.test(prelude)) continue;
    depth--;
    if (depth === 0 && !prelude.startsWith('@')) {
      rules.push({ selectorList: prelude, declarations: parseDeclarations(text) });
    }
  }
  return rules;
}

export function parseDeclarations(block: string): Declaration[] {
  return block
    .split(';')
    .filter((declaration) => declaration.includes(':'))
    .map((declaration) => {
      const colonIndex = declaration.indexOf(':');
      return [declaration.slice(0, colonIndex).trim(), declaration.slice(colonIndex + 1).trim()];
    });
}
