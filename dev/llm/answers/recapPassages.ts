import { detectLanguage, isNarrative, type Language } from './classifyText';
import { extractSentences, getVariantIndex } from './extractSentences';
import { findCharacterNames } from './findCharacterNames';
import { getElementTexts } from './parseData';
import { splitSentences } from './sentences';

const HEADINGS_BY_LANGUAGE: Record<Language, string[]> = {
  en: ['Story so far', 'Where you left off', 'Open threads'],
  es: ['La historia hasta ahora', 'Dónde lo dejaste', 'Cabos sueltos'],
  fr: ['Résumé du récit', 'Où vous en étiez', 'Questions en suspens'],
  de: ['Was bisher geschah', 'Wo du aufgehört hast', 'Offene Fragen'],
  ru: ['Что уже произошло', 'Где вы остановились', 'Открытые вопросы'],
  ja: ['これまでのあらすじ', '前回の場面', '残された謎'],
  zh: ['前情提要', '上次讀到', '未解之事'],
  he: ['הסיפור עד כה', 'היכן הפסקתם', 'שאלות פתוחות'],
  ar: ['القصة حتى الآن', 'حيث توقفت', 'أسئلة مفتوحة'],
};
const NON_FICTION_HEADINGS = ['The ideas so far', 'Where you left off', 'Open questions'];
const UNRESOLVED_MATTER =
  /[?？]|\b(?:whether|why|wonder|secret|promis|suspect|hope|doubt|nobody|somebody|would not|might)/i;
const PARAGRAPH_SENTENCE_COUNT = 2;

function getPassages(data: string): string[] {
  return getElementTexts(data, '(?:earlier_chapters|chapter|latest_chapter)');
}

function emboldenFirstMentions(markdown: string, names: string[]): string {
  return names.reduce((text, name) => text.replace(name, `**${name}**`), markdown);
}

function joinIntoParagraphs(sentences: string[]): string {
  const getSeparator = (index: number) => (index % PARAGRAPH_SENTENCE_COUNT ? ' ' : '\n\n');
  return sentences
    .map((sentence, index) => getSeparator(index) + sentence)
    .join('')
    .trim();
}

/** Recent sentences that the other parts leave out, preferring ones that sound unresolved. */
function findOpenThreads(text: string, usedSentences: string[]): string[] {
  const sentences = [...new Set(splitSentences(text).map((sentence) => sentence.text))];
  const unused = sentences.filter((sentence) => !usedSentences.includes(sentence));
  const unresolved = unused.filter((sentence) => UNRESOLVED_MATTER.test(sentence));
  const candidates = [unresolved, unused, sentences].find(({ length }) => length > 0) ?? [];
  return extractSentences(candidates.slice(-4).join('\n'), { sentenceCount: 2, maxLength: 380 });
}

export function mergeBlock(data: string) {
  const text = getPassages(data).join('\n');
  return {
    summary: extractSentences(text, { sentenceCount: 10, maxLength: 1_400 }).join(' '),
    briefSummary: extractSentences(text, { sentenceCount: 3, maxLength: 400 }).join(' '),
    language: detectLanguage(text),
    declaredNames: [],
  };
}

export function writeStorySoFar(data: string, instructions: string) {
  const passages = getPassages(data);
  const text = passages.join('\n');
  const language = detectLanguage(text);
  const names = findCharacterNames(text);
  const isFiction = language !== 'en' || isNarrative(text);
  const headings = isFiction ? HEADINGS_BY_LANGUAGE[language] : NON_FICTION_HEADINGS;

  const storySentences = extractSentences(passages.slice(0, -1).join('\n') || text, {
    sentenceCount: passages.length > PARAGRAPH_SENTENCE_COUNT ? 6 : PARAGRAPH_SENTENCE_COUNT,
    maxLength: 850,
    variantIndex: getVariantIndex(instructions),
  });
  const latestSentences = splitSentences(passages.at(-1) ?? '').slice(-2);
  const closingSentences = extractSentences(
    latestSentences.map((sentence) => sentence.text).join('\n'),
    { sentenceCount: 2, maxLength: 380 },
  );
  const openThreads = findOpenThreads(text, [...storySentences, ...closingSentences]);

  return {
    bookKind: isFiction ? 'fiction' : 'nonFiction',
    story: {
      heading: headings[0],
      body: emboldenFirstMentions(joinIntoParagraphs(storySentences), names),
    },
    whereYouLeftOff: { heading: headings[1], body: closingSentences.join(' ') },
    openThreads: {
      heading: headings[2],
      body: openThreads.map((thread) => `- ${thread}`).join('\n'),
    },
    language,
    declaredNames: names,
  };
}
