import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { buildEpub, type ChapterDescription } from '@/epub/testing/buildEpub';

import type { SampleBook } from './sampleBooks';

/** `# ` starts a chapter, a blank line ends a paragraph, and any other markup is XHTML. */
function parseChapters(text: string): ChapterDescription[] {
  const [, ...sections] = text.split(/^# /m);
  return sections.map((section) => {
    const [title = '', ...blocks] = section.trim().split('\n\n');
    const elements = blocks.map((block) =>
      block.startsWith('<aside') ? block : `<p>${block}</p>`,
    );
    return { title, html: elements.join('\n'), type: title === 'Preface' ? 'preface' : 'chapter' };
  });
}

export async function buildSampleEpub({ slug, title, author }: SampleBook): Promise<Uint8Array> {
  const readSource = (fileName: string) => readFile(path.join(__dirname, slug, fileName));
  return buildEpub({
    title,
    author,
    chapters: parseChapters(String(await readSource('text.txt'))),
    cover: { href: 'cover.jpg', mediaType: 'image/jpeg', content: await readSource('cover.jpg') },
  });
}
