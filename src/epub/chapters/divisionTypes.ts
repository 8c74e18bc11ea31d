import type { ChapterKind } from '@contracts/chapter';

import type { Division } from './scanContext';

/** Titles by `epub:type`, DPUB-ARIA role or EPUB 2 guide type, from the most specific type. */
const TITLES_BY_TYPE: [ChapterKind, Record<string, string>][] = [
  ['body', { prologue: 'Prologue', epilogue: 'Epilogue', chapter: '' }],
  [
    'frontMatter',
    {
      cover: 'Cover',
      titlepage: 'Title page',
      'title-page': 'Title page',
      halftitlepage: 'Title page',
      'copyright-page': 'Copyright',
      imprint: 'Imprint',
      dedication: 'Dedication',
      toc: 'Contents',
      loi: 'Illustrations',
      lot: 'Tables',
      foreword: 'Foreword',
      preface: 'Preface',
      introduction: 'Introduction',
      'dramatis-personae': 'Characters',
    },
  ],
  [
    'backMatter',
    {
      afterword: 'Afterword',
      acknowledgments: 'Acknowledgements',
      acknowledgements: 'Acknowledgements',
      appendix: 'Appendix',
      bibliography: 'Bibliography',
      colophon: 'Colophon',
      contributors: 'Contributors',
      endnotes: 'Notes',
      footnotes: 'Notes',
      rearnotes: 'Notes',
      notes: 'Notes',
      glossary: 'Glossary',
      index: 'Index',
      'other-credits': 'Credits',
    },
  ],
  ['body', { part: '', volume: '', division: '' }],
  ['frontMatter', { frontmatter: '' }],
  ['backMatter', { backmatter: '' }],
  ['body', { bodymatter: '' }],
];

const DIVISION_TYPES: Division[] = TITLES_BY_TYPE.flatMap(([kind, titles]) =>
  Object.entries(titles).map(([type, title]) => ({ type, kind, title })),
);

export function findDivisionType(types: string[]): Division | null {
  if (types.length === 0) return null;
  return DIVISION_TYPES.find((division) => types.includes(division.type)) ?? null;
}
