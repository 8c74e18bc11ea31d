/** Delimits untrusted `text` in a prompt. Without a `<`, the text cannot open or close a tag. */
export function formatData(tagName: string, text: string): string {
  return `<${tagName}>\n${text.replaceAll('<', '&lt;')}\n</${tagName}>`;
}
