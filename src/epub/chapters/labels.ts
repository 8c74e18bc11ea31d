import type { ChapterKind } from '@contracts/chapter';

export type LabelType =
  | 'chapter'
  /** A bare number, which can be a chapter's or a subsection's. */
  | 'ordinal'
  | 'part'
  /** A prologue or an epilogue. */
  | 'narrative'
  | Exclude<ChapterKind, 'body'>;

/** Builds a group from alternatives that are separated by commas. */
function createGroup(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

const CARDINAL_WORD = createGroup(`
  one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
  (?:thir|four|fif|six|seven|eigh|nine)teen, (?:twen|thir|for|fif|six|seven|eigh|nine)ty
`);
const ORDINAL_WORD = createGroup(`
  first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
  \\w+teenth, \\w+tieth, last, premi[eè]re?, seconde, \\w+ième,
  (?:primer|segund|tercer|cuart|quart|quint|sext|prim|terz|primeir|terceir)[oa],
  (?:ers|zwei|drit|vier|fünf|sechs|sieb(?:en)?|ach|neun|\\S*zehn|elf|zwölf|\\S+igs)te[sr],
  перв\\S+, втор\\S+, трет\\S+, \\S+тая, \\S+мая
`);
const ROMAN_NUMERAL = '(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const WORD_END = "(?![\\da-z\\u00c0-\\u04ff'’])";
/** Four digits are a year, unless a word such as "Chapter" precedes them. */
const BARE_NUMBER = `(?:\\d{1,3}|${ROMAN_NUMERAL}|${CARDINAL_WORD}(?:[- ]${CARDINAL_WORD})?)`;
const NUMBER = `(?:${BARE_NUMBER}|\\d+|${ORDINAL_WORD})${WORD_END}`;
const HAN_NUMBER = '[\\d０-９〇○零一二三四五六七八九十百千两廿卅]+';

const CHAPTER_WORD = createGroup(`
  chapter, chap\\., letter, stave, canto, chapitre, lettre, chant, cap[ií]tulo, cap[ií]tol, capitolo,
  capitolul, kapitel, kapittel, kapitola, hoofdstuk, rozdział, fejezet, luku, bölüm, bab, chương,
  глава, розділ, κεφάλαιο, الفصل, פרק, अध्याय
`);
const PART_WORD = createGroup(`
  part, book, volume, vol\\., act, epilogue, partie, livre, tome, parte, libro, livro, tomo, teil,
  buch, band, deel, boek, del, część, księga, часть, книга, том, الجزء, חלק
`);

const NARRATIVE_LABEL = createGroup(`
  prologue, epilogue, interlude, prelude, conclusion, épilogue, pr[oó]logo, ep[ií]logo, prolog,
  epilog, proloog, epiloog, пролог, эпилог, 序章, 终章, 終章, 楔子, 尾声, 尾聲, プロローグ, エピローグ
`);
const FRONT_MATTER_LABEL = createGroup(`
  (?:front )?cover ?(?:page|image)?, (?:half[- ]?)?title(?:[- ]?page)?, frontispiece, imprint,
  copyright(?: page| notice| information)?, dedication, epigraph, (?:table of |brief |the )?contents, toc,
  (?:list of )?(?:illustrations|figures|tables|plates|maps|abbreviations|characters),
  (?:preface|foreword)(?: (?:to|by|of|for) .*)?, introductory(?: note)?, prefatory note,
  introduction(?: (?:and|by) .*| to .* edition)?, dramatis person(?:ae|æ), cast of characters,
  persons of the \\w+, praise for .*, about (?:this|the) (?:book|edition),
  (?:a )?note on the (?:text|translation), chronology,
  couverture, page de titre, table des matières, sommaire, préface, avant-propos, dédicace,
  portada, cubierta, [ií]ndice, prefacio, prefácio, introducción, introdução, dedicatoria, sumário,
  copertina, frontespizio, prefazione, introduzione, titel(?:seite|blatt)?, inhalt(?:sverzeichnis)?,
  vorwort, vorrede, einleitung, widmung, impressum, inhoud(?:sopgave)?, voorwoord, spis treści,
  обложка, заглавие, содержание, оглавление, предисловие.*, введение, аннотация,
  封面, 目录, 目錄, 目次, 前言, 序言?, 自序, 题记, 版权.{0,2}, 关于本书, 表紙, まえがき, 목차, 서문,
  الغلاف, المحتويات, مقدمة, תוכן העניינים, הקדמה, זכויות יוצרים
`);
const BACK_MATTER_LABEL = createGroup(`
  (?:foot|end ?)note, (?:foot|end ?|explanatory )?notes, notes (?:on|to) (?:["“‘].*|chapter .*|the text),
  afterword(?: by .*)?, appendi(?:x|ces)(?:[ .:].*)?, (?:select(?:ed)? )?bibliography, references,
  works cited, further reading, glossary, (?:general )?index, acknowledge?ments?, credits, colophon,
  uncopyright, about the (?:authors?|translator|publisher|illustrator), author biography,
  (?:also|other books|books|more) by .*, also available.*, advertisements?, back cover, errata,
  (?:reading group|discussion) (?:guide|questions), (?:the )?(?:full )?(?:project gutenberg™? )?licen[cs]e,
  postface, annexes?, remerciements, bibliographie, notas, ap[eéê]ndice.*, agradecim(?:ie|e)ntos,
  bibliograf[ií]a, sobre (?:el|la|o|a) autora?, ringraziamenti, nachwort, anhang, anmerkungen,
  fußnoten, danksagung, über (?:den|die) autor(?:in)?, nawoord, noten, przypisy, примечания,
  комментарии, сноски, послесловие, приложени[ея].*, информация, об авторе,
  后记, 後記, 附录.*, 附錄.*, 注释, 註釋, 跋, あとがき, 奥付, 解説
`);
/** A contributor's note is front matter or back matter by its position. */
const CONTRIBUTOR = "(?:\\w+ )?(?:author|translator|editor|publisher|transcriber)[’']?s[’']?";

const PATTERNS: [LabelType, RegExp][] = [
  [
    'chapter',
    new RegExp(`^(?:${CHAPTER_WORD} ?(?:the )?${NUMBER}|${NUMBER}\\.? ${CHAPTER_WORD}${WORD_END})`),
  ],
  ['chapter', new RegExp(`^(?:第 ?${HAN_NUMBER} ?[章回話话]|제 ?\\d+ ?장)`)],
  [
    'part',
    new RegExp(
      `^(?:the )?(?:${PART_WORD} (?:the )?${NUMBER}|${NUMBER}\\.? ${PART_WORD}${WORD_END})`,
    ),
  ],
  ['part', new RegExp(`^(?:第 ?${HAN_NUMBER} ?[部卷巻篇编編]|卷${HAN_NUMBER})`)],
  ['ordinal', new RegExp(`^(?:${BARE_NUMBER}|(?!\\d{4})${HAN_NUMBER})$`)],
  ['narrative', new RegExp(`^(?:the )?${NARRATIVE_LABEL}${WORD_END}`)],
  [
    'frontMatter',
    new RegExp(`^(?:${FRONT_MATTER_LABEL}|${CONTRIBUTOR} (?:preface|introduction|foreword).*)$`),
  ],
  ['backMatter', new RegExp(`^(?:${BACK_MATTER_LABEL}|${CONTRIBUTOR} (?:notes?|afterword))$`)],
];

const NUMBERED_TITLE_PATTERN = new RegExp(`^(?:\\d+[.:)]? |${ROMAN_NUMERAL}[.:] )`);
const UNSPACED_NUMBER_PATTERN = new RegExp(`^(${CHAPTER_WORD})(?=${NUMBER})`, 'i');
const CHAPTER_NUMBER_PATTERN = new RegExp(`^${CHAPTER_WORD} (?:the )?${NUMBER}`, 'i');
const ROMAN_NUMERAL_PATTERN = new RegExp(`^${ROMAN_NUMERAL}$`, 'i');

export function classifyLabel(label: string): LabelType | null {
  const text = label
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^[[\s]+|[\].:\s]+$/g, '');
  return PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function isMatter(type: string | null | undefined): type is 'frontMatter' | 'backMatter' {
  return type === 'frontMatter' || type === 'backMatter';
}

export function isChapterLabel(type: LabelType | null | undefined): boolean {
  return type === 'chapter' || type === 'ordinal';
}

/** Whether `label` is a title after a bare number, as in "IV. The Storm". */
export function isNumberedTitle(label: string): boolean {
  return NUMBERED_TITLE_PATTERN.test(label.toLowerCase());
}

export function isRomanNumeral(word: string): boolean {
  return ROMAN_NUMERAL_PATTERN.test(word);
}

/** Repairs labels that have lost a line break, such as "CHAPTERXXVII" and "Chapter I The Storm". */
export function separateChapterNumber(label: string): string {
  const spacedLabel = label.replace(UNSPACED_NUMBER_PATTERN, '$1 ');
  const number = CHAPTER_NUMBER_PATTERN.exec(spacedLabel)?.[0] ?? '';
  const rest = spacedLabel.slice(number.length);
  return number && /^ [A-Z“"‘]/.test(rest) ? `${number}.${rest}` : spacedLabel;
}
