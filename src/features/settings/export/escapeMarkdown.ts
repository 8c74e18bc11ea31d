const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&~|#$]/g;
/** A bullet, a heading's underline, or the number of a list item. */
const LINE_START_SYNTAX_PATTERN = /^[-+=]|^\d+[.)]/;
const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;

function escapeLine(line: string): string {
  // Indentation would start a code block.
  return line
    .trim()
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(LINE_START_SYNTAX_PATTERN, (syntax) => `${syntax.slice(0, -1)}\\${syntax.slice(-1)}`);
}

/** For a heading or an emphasised phrase, which cannot span lines. */
export function escapeInlineText(text: string): string {
  return escapeLine(text.replace(/\s+/g, ' '));
}

/** Markdown lines that render as `text`, with its line breaks. */
export function escapeTextLines(text: string): string[] {
  const lines = text.trim().split(LINE_BREAK_PATTERN).map(escapeLine);
  // Two trailing spaces are Markdown's line break within a paragraph.
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line));
}
