/** The text of each `<tagName>` element in a prompt's data, in order. */
export function getElementTexts(data: string, tagName: string): string[] {
  const matches = data.matchAll(new RegExp(`<${tagName}>\\n([^<]*)\\n</${tagName}>`, 'g'));
  return [...matches].map(([, text = '']) => text.replaceAll('&lt;', '<'));
}
