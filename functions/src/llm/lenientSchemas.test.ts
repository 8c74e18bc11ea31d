import { z } from 'zod';

import { bookKindSchema, intensitySchema, toneSchema } from '@contracts/summary';

import {
  createLenientEnumSchema,
  createLenientIntegerSchema,
  createLenientListSchema,
  markdownListSchema,
  markdownSchema,
  personNameSchema,
  plainTextSchema,
} from './lenientSchemas';

const lenientToneSchema = createLenientEnumSchema(toneSchema);
const lenientIntensitySchema = createLenientIntegerSchema(intensitySchema);
const listSchema = createLenientListSchema(z.string());

it.each([
  ['Intense', 'intense', lenientToneSchema],
  ['tense, dramatic', 'tense', lenientToneSchema],
  ['non-fiction', 'nonFiction', createLenientEnumSchema(bookKindSchema)],
  ['3/5', 3, lenientIntensitySchema],
  [3.6, 4, lenientIntensitySchema],
  [null, [], listSchema],
  ['## **Open threads**', 'Open threads', plainTextSchema],
  ['**Watson** (narrator)', 'Watson', personNameSchema],
  ['• **Ann** waits.', '- **Ann** waits.', markdownSchema],
  [['Ann waits.', '- Bob left.'], '- Ann waits.\n- Bob left.', markdownListSchema],
])('normalises %j to %j', (value, expectedValue, schema) => {
  expect(schema.parse(value)).toEqual(expectedValue);
});

it.each([
  ['humorous', lenientToneSchema],
  [8, lenientIntensitySchema],
  ['high', lenientIntensitySchema],
  [undefined, listSchema],
])('rejects %j', (value, schema) => {
  expect(schema.safeParse(value).success).toBe(false);
});

it('states the strict form in JSON Schema', () => {
  expect(z.toJSONSchema(z.object({ tone: lenientToneSchema }), { io: 'input' })).toMatchObject({
    properties: { tone: { enum: toneSchema.options } },
    required: ['tone'],
  });
});
