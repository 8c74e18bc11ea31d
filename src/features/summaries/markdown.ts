import { MarkdownIt } from 'react-native-markdown-display';

/**
 * Reads emphasis and lists. Links, images and HTML are parsed only so that `ModelText` can leave
 * their markup out; every other construct stays literal text.
 */
export const markdownParser = MarkdownIt('zero', { html: true }).enable([
  'emphasis',
  'entity',
  'escape',
  'html_inline',
  'image',
  'link',
  'list',
  'newline',
  'reference',
]);

/** The words of `markdown` on one line, for a preview. */
export function convertMarkdownToPlainText(markdown: string): string {
  return markdownParser
    .parse(markdown, {})
    .map(({ children }) =>
      (children ?? [])
        .map(({ type, content }) => {
          if (type === 'text') return content;
          return type.endsWith('break') ? ' ' : '';
        })
        .join(''),
    )
    .filter(Boolean)
    .join(' ');
}
