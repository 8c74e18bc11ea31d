// Lower-case regular expression fragments for the labels that books use, in the common languages.

/** Builds a group from alternatives that are separated by commas. */
function createGroup(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

export const CARDINAL_WORD = createGroup(`
  one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
  (?:thir|four|fif|six|seven|eigh|nine)teen, (?:twen|thir|for|fif|six|seven|eigh|nine)ty
`);

/** French, German, Italian and Spanish. Several are also articles, so they count only after "Chapter". */
export const NON_ENGLISH_CARDINAL_WORD = createGroup(`
  un, deux, trois, quatre, cinq, sept, huit, neuf, dix, (?:on|dou|trei|quator|quin|sei)ze, vingt, trente,
  quarante, cinquante, eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, elf, zwölf,
  \\S*(?:zehn|zig|ßig), uno, due, tre, quattro, cinque, sei, sette, otto, nove, \\w+dici,
  (?:dici|vent|trent|quarant|cinquant)\\S+, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez,
  (?:on|do|tre|cator|quin)ce, (?:diec|veint)\\S+, treinta, cuarenta, cincuenta
`);

export const ORDINAL_WORD = createGroup(`
  first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
  \\w+teenth, \\w+tieth, last, premi[eè]re?, seconde, \\w+ième,
  (?:primer|segund|tercer|cuart|quart|quint|sext|prim|terz|primeir|terceir)[oa],
  (?:ers|zwei|drit|vier|fünf|sechs|sieb(?:en)?|ach|neun|\\S*zehn|elf|zwölf|\\S+igs)te[sr],
  перв\\S+, втор\\S+, трет\\S+, \\S+тая, \\S+мая
`);

export const CHAPTER_WORD = createGroup(`
  chapter, chap\\., letter, stave, canto, sc[eè]ne, chapitre, lettre, chant, cap[ií]tulo, cap[ií]tol, capitolo,
  capitolul, kapitel, kapittel, kapitola, hoofdstuk, rozdział, fejezet, luku, bölüm, bab, chương,
  глава, розділ, κεφάλαιο, الفصل, פרק, अध्याय
`);

export const PART_WORD = createGroup(`
  part, book, volume, vol\\., act, epilogue, partie, livre, tome, parte, libro, livro, tomo, teil,
  buch, band, deel, boek, del, część, księga, часть, книга, том, الجزء, חלק
`);

export const NARRATIVE_LABEL = createGroup(`
  prologue, epilogue, interlude, prelude, conclusion, épilogue, pr[oó]logo, ep[ií]logo, prolog,
  epilog, proloog, epiloog, пролог, эпилог, 序章, 终章, 終章, 楔子, 尾声, 尾聲, プロローグ, エピローグ
`);

const SUBTITLE = '(?::| ?[—–]| -) ?.+';

export const FRONT_MATTER_LABEL = createGroup(`
  (?:front )?cover ?(?:page|image)?, (?:half[- ]?)?title(?:[- ]?page)?, frontispiece, imprint,
  copyright(?: page| notice| information)?, dedication, epigraph, (?:table of |brief |the )?contents, toc,
  (?:list of )?(?:illustrations|figures|tables|plates|maps|abbreviations|characters),
  (?:preface|foreword)(?: (?:to|by|of|for) .*|${SUBTITLE})?, introductory(?: note)?, prefatory note,
  introduction(?: (?:and|by) .*| to .* edition|${SUBTITLE})?, dramatis person(?:ae|æ), cast of characters,
  persons of the \\w+, praise(?: for .*)?, maps?, family trees?, about (?:this|the) (?:book|edition),
  (?:a )?note on (?:the|this) (?:text|translation|edition), chronology, (?:content|trigger) warnings?,
  couverture, page de titre, table des matières, sommaire, préface, avant-propos, dédicace,
  avertissement, du même auteur,
  portad(?:a|illa), cubierta, sinopsis, [ií]ndice, prefacio, prefácio, introducción, introdução, dedicatoria, sumário,
  copertina, frontespizio, prefazione, introduzione, titel(?:seite|blatt)?, inhalt(?:sverzeichnis)?,
  vorwort, vorrede, einleitung, widmung, impressum, inhoud(?:sopgave)?, voorwoord, spis treści,
  обложка, заглавие, содержание, оглавление, предисловие.*, введение, аннотация,
  封面, 目录, 目錄, 目次, 前言, 序言?, 自序, 题记, 版权.{0,2}, 关于本书, 表紙, まえがき, 목차, 서문,
  الغلاف, المحتويات, مقدمة, תוכן העניינים, הקדמה, זכויות יוצרים
`);

export const BACK_MATTER_LABEL = createGroup(`
  (?:foot|end ?)note, (?:foot|end ?|explanatory |textual |source )?notes, notes (?:on|to) (?:["“‘].*|chapter .*|the text),
  afterword(?: by .*|${SUBTITLE})?, appendi(?:x|ces)(?:[ .:].*)?, annexures?,
  (?:select(?:ed)? )?bibliography, (?:suggested )?references, works cited, (?:further|suggested) reading,
  glossary(?: of .*)?, (?:general )?index, (?:\\w+ )?credits, permissions, colophon, uncopyright,
  acknowledge?ments?, (?:about|meet) the (?:authors?|translator|publisher|illustrator), author biography,
  (?:historical|biographical|bibliographical) note, a note (?:on|about) the (?:type|author),
  (?:also|other books|other titles|books|works|more) by .*, other titles, newsletters?(?: sign.*)?,
  thanks?(?: you)? for reading!?, (?:an? )?sneak peek.*, (?:read on|keep reading) for .*,
  also available.*, advertisements?, back cover, errata,
  (?:reading group|discussion|book club|reader[’']?s[’']?) (?:guide|questions),
  (?:topics and )?questions (?:and topics )?for discussion, (?:the )?(?:full )?(?:project gutenberg™? )?licen[cs]e,
  postface, annexes?, remerciements, bibliographie, notes? de l[’']auteur, notas, créditos,
  nota del? (?:la )?autora?, acerca de (?:esta edición|la autora), ap[eéê]ndice.*, agradecim(?:ie|e)ntos,
  bibliograf[ií]a, sobre (?:el|la|o|a) autora?, ringraziamenti, nachwort, anhang, anmerkungen,
  fußnoten, dank(?:sagung)?, leseprobe.*, über (?:den|die) autor(?:in)?, nawoord, noten, przypisy, примечания,
  комментарии, сноски, послесловие, приложени[ея].*, информация, об авторе,
  后记, 後記, 附录.*, 附錄.*, 注释, 註釋, 跋, あとがき, 奥付, 解説
`);

/** Names either a sample of another book or a document inside the story; position decides which. */
export const EXCERPT_LABEL = createGroup(`
  (?:an? )?(?:excerpt|extract|preview) (?:from|of) .*
`);
