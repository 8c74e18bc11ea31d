import { z } from 'zod';

import { MAX_CHARACTER_NAME_LENGTH } from '@contracts/limits';

// Each schema normalises a harmless deviation in model output. The JSON Schema in the prompt
// states only the strict form.

const HEADING_MARKER = /^#+ +/gm;
const BULLET_CHARACTER = /^[•·] */gm;
const PARENTHESISED_REMARK = /[(（].*[)）]/;

function foldLetters(text: string): string {
  return text.toLowerCase().replace(/\P{L}/gu, '');
}

/** Accepts "Tense", "non-fiction" and "supporting character". */
export function createLenientEnumSchema<Schema extends z.ZodEnum>(schema: Schema) {
  const findOption = (value: unknown) =>
    schema.options.find((option) => foldLetters(`${value}`).startsWith(foldLetters(`${option}`)));
  return z.preprocess(findOption, schema);
}

/** Accepts "3", "3/5" and 3.5. */
export function createLenientIntegerSchema(schema: z.ZodNumber) {
  return z.preprocess((value) => Math.round(Number.parseFloat(`${value}`)), schema);
}

/** Accepts null for an empty list. */
export function createLenientListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.preprocess((value) => (value === null ? [] : value), z.array(itemSchema));
}

/** Text that the app shows without a Markdown renderer. */
export const plainTextSchema = z
  .string()
  .overwrite((text) => text.replace(HEADING_MARKER, '').replace(/[*_`]/g, ''))
  .trim();

/** Reduces "**Watson** (narrator)" to "Watson". */
export const personNameSchema = plainTextSchema
  .overwrite((name) => name.replace(PARENTHESISED_REMARK, ''))
  .trim()
  .max(MAX_CHARACTER_NAME_LENGTH);

/** Markdown that the app renders, which has emphasis and lists but no headings. */
export const markdownSchema = z
  .string()
  .overwrite((text) => text.replace(HEADING_MARKER, '').replace(BULLET_CHARACTER, '- '))
  .trim();

/** Accepts an array of strings for a Markdown list. */
export const markdownListSchema = z.preprocess((value) => {
  const items = z.array(z.string()).safeParse(value).data;
  return items?.map((item) => `- ${item.replace(/^[-*•] +/, '')}`).join('\n') ?? value;
}, markdownSchema);
