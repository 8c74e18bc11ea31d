import { format as formatDate } from 'date-fns/format';

import type { Annotation } from '@contracts/annotation';

import { escapeInlineText, escapeTextLines } from './escapeMarkdown';
import type { BookAnnotations } from './groupAnnotations';

const JSON_FORMAT_VERSION = 1;
const MAX_FILE_TITLE_LENGTH = 50;

function formatAnnotation({ kind, color, text, question, noteBody, createdAt }: Annotation) {
  const details = [kind, color, formatDate(createdAt, 'd MMMM yyyy')];
  return [
    text.trim() &&
      escapeTextLines(text)
        .map((line) => `> ${line}`)
        .join('\n'),
    question && `**${escapeInlineText(question)}**`,
    noteBody && escapeTextLines(noteBody).join('\n'),
    `*${details.filter(Boolean).join(' · ')}*`,
  ];
}

function formatMarkdown(groups: BookAnnotations[]): string {
  const blocks = groups.flatMap(({ book, annotations }) => [
    `# ${escapeInlineText(book.title)}`,
    escapeInlineText(book.author),
    ...annotations.flatMap((annotation, index) => {
      const startsChapter = annotation.chapterIndex !== annotations[index - 1]?.chapterIndex;
      const heading = startsChapter && `## ${escapeInlineText(annotation.chapterTitle)}`;
      return [heading, ...formatAnnotation(annotation)];
    }),
  ]);
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

function formatJson(groups: BookAnnotations[]): string {
  const books = groups.map(({ book, annotations }) => ({
    title: book.title,
    author: book.author,
    fileHash: book.fileHash,
    annotations: annotations.map(({ bookId, deleted, createdAt, updatedAt, ...fields }) => ({
      ...fields,
      createdAt: new Date(createdAt).toISOString(),
      updatedAt: new Date(updatedAt).toISOString(),
    })),
  }));
  return `${JSON.stringify({ formatVersion: JSON_FORMAT_VERSION, books }, null, 2)}\n`;
}

const FORMATS = {
  markdown: { extension: 'md', mimeType: 'text/markdown', formatText: formatMarkdown },
  json: { extension: 'json', mimeType: 'application/json', formatText: formatJson },
};
export type ExportFormat = keyof typeof FORMATS;

function getFileTitle([firstGroup, ...otherGroups]: BookAnnotations[]): string {
  const bookTitle = otherGroups.length === 0 ? (firstGroup?.book.title ?? '') : '';
  const words = bookTitle.replace(/[^\p{L}\p{M}\p{N}'’]+/gu, ' ');
  return [...words].slice(0, MAX_FILE_TITLE_LENGTH).join('').trim() || 'Hitherto';
}

export function createExportFile(groups: BookAnnotations[], format: ExportFormat) {
  const { extension, mimeType, formatText } = FORMATS[format];
  return { name: `${getFileTitle(groups)} notes.${extension}`, mimeType, text: formatText(groups) };
}
