/** Adds quotation marks unless the passage has its own. */
export function formatQuote(text: string): string {
  return /["“”«»「」]/.test(text) ? text : `“${text}”`;
}
