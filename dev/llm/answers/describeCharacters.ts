import { detectLanguage } from './classifyText';
import { groupNameForms } from './findCharacterNames';
import { getElementTexts } from './parseData';
import { countMatches, shortenText, splitSentences } from './sentences';

const MAX_CHARACTER_COUNT = 12;
const MAX_DESCRIPTION_LENGTH = 170;
const HOSTILE_WORD =
  /\b(?:threat|stole|steal|lied|cruel|scorn|sneer|forg|betray|contempt|hate|enemy|seiz|cold|smuggl|accus|trial|abus|lock)/gi;
const INTRODUCTION = /^(?:,| was| is| had been) (?:a|an|the|who|her|his)\b/;
const IDENTITY_STATEMENT =
  /\[[AB]\],? (?:is|was|who is|alias|known as|called)(?: really| in fact| also)? (?:\p{Lu}\p{Ll}+\.? )?\[[AB]\](?!['’]s)/u;

function groupCharacters(data: string) {
  const chapterCounts = getElementTexts(data, 'chapter_count').map(Number);
  const chapterCountsByName = new Map(
    getElementTexts(data, 'name').map((name, index) => [name, chapterCounts[index]]),
  );
  return groupNameForms([...chapterCountsByName.keys()])
    .map((forms) => ({
      forms,
      chapterCount: forms.reduce((sum, form) => sum + (chapterCountsByName.get(form) ?? 0), 0),
    }))
    .sort((first, second) => second.chapterCount - first.chapterCount)
    .slice(0, MAX_CHARACTER_COUNT);
}

/** A sentence describes someone best when it introduces them, or at least starts with them. */
function scoreDescription(sentence: string, forms: string[]): number {
  const form = forms.find((candidate) => sentence.includes(candidate)) ?? '';
  const start = sentence.indexOf(form);
  const isIntroduction = INTRODUCTION.test(sentence.slice(start + form.length));
  return Number(isIntroduction) + Number(form === forms[0]) - start / 60;
}

export function describeCharacters(data: string) {
  const text = getElementTexts(data, 'chapter').join('\n');
  const sentences = splitSentences(text).map((sentence) => sentence.text);
  const usedSentences = new Set<string | undefined>();

  const characters = groupCharacters(data).flatMap(({ forms }) => {
    const mentions = sentences.filter((sentence) => forms.some((form) => sentence.includes(form)));
    const [description = mentions[0]] = mentions
      .filter((sentence) => !usedSentences.has(sentence))
      .sort((first, second) => scoreDescription(second, forms) - scoreDescription(first, forms));
    if (!description) return [];
    const isFirstDescribed = usedSentences.size === 0;
    usedSentences.add(description);

    const hostility = countMatches(mentions.join(' '), HOSTILE_WORD) / (mentions.length + 2);
    const secondaryRole = hostility > 0.15 ? 'antagonist' : 'supporting';
    return {
      name: forms[0],
      role: isFirstDescribed ? 'protagonist' : secondaryRole,
      description: shortenText(description, MAX_DESCRIPTION_LENGTH),
      aliases: forms.slice(1).map((name) => ({ name, evidence: null })),
    };
  });
  return { characters, language: detectLanguage(text), declaredNames: [] };
}

export function judgeIdentities(data: string) {
  const statements = getElementTexts(data, 'statement');
  return { isSamePerson: statements.map((statement) => IDENTITY_STATEMENT.test(statement)) };
}
