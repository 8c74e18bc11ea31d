import { normaliseText } from './normaliseText';

const ABBREVIATED_TITLES =
  'capt col dr fr gen lt messrs mlle mme mr mrs ms mt prof rev sgt sr sra srta st';

const FULL_TITLES = `
  abbe admiral aunt baron baroness bishop brother captain colonel count countess dame doctor duchess
  duke earl emperor empress father general inspector king lady lieutenant lord madam major marquis
  master miss mister mother prince princess professor queen reverend saint sergeant sir sister the
  tsar uncle
  comte comtesse madame mademoiselle monseigneur monsieur
  don dona san santa senhor senhora senor senora senorita
  signor signora signorina
  familie frau fraulein graf grafin herr
  генерал господин госпожа граф графиня капитан княгиня княжна князь`;

const createWordSet = (words: string) => new Set(words.trim().split(/\s+/).map(normaliseText));
const abbreviatedTitles = createWordSet(ABBREVIATED_TITLES);
const titles = createWordSet(`${ABBREVIATED_TITLES} ${FULL_TITLES}`);

/** Whether `word` goes before a name without identifying anyone. */
export function isTitle(word: string): boolean {
  return titles.has(normaliseText(word));
}

/** Whether a full stop after `word` leaves the sentence open, as after "Mr" or an initial. */
export function isAbbreviation(word: string): boolean {
  return /^\p{Lu}$/u.test(word) || abbreviatedTitles.has(normaliseText(word));
}
