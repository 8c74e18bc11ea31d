// The host validates both directions. The page imports only the types, because loading zod there
// would delay first text.
import { z } from 'zod';

import { highlightColorSchema } from '@contracts/annotation';
import { appearanceSchema } from '@contracts/user';

const indexSchema = z.int().nonnegative();
const textRangeSchema = z.object({ start: indexSchema, end: indexSchema });
/** In CSS pixels from the top left corner of the WebView. */
const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
const turnDirectionSchema = z.enum(['forward', 'backward']);
const chapterIndex = indexSchema;

export const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setAppearance'),
    appearance: appearanceSchema,
    colors: z.object({
      background: z.string(),
      text: z.string(),
      secondaryText: z.string(),
      accent: z.string(),
      highlights: z.record(highlightColorSchema, z.string()),
    }),
  }),
  /** Precedes the `addChapter` or `setAppearance` whose text and font need these faces. */
  z.object({
    type: z.literal('addFaces'),
    faces: z.array(
      z.object({
        font: z.string(),
        style: z.string(),
        weight: z.string(),
        unicodeRange: z.string(),
        base64: z.string(),
      }),
    ),
  }),
  /** Hands over a chapter without showing it. The page keeps the current chapter and its neighbours. */
  z.object({
    type: z.literal('addChapter'),
    chapterIndex,
    html: z.string(),
    css: z.string(),
    language: z.string().nullable(),
    direction: z.enum(['ltr', 'rtl']),
    writingMode: z.enum(['horizontal-tb', 'vertical-rl']),
    pageProgression: z.enum(['ltr', 'rtl']),
  }),
  /** Shows the page of an added chapter that holds `target`. A range is emphasised briefly. */
  z.object({
    type: z.literal('goTo'),
    chapterIndex,
    target: z.union([z.literal('start'), z.literal('end'), indexSchema, textRangeSchema]),
    /** Lets the answer come sooner, with a `pageCount` that a `layout` message can then raise. */
    allowsPartialLayout: z.boolean().optional(),
  }),
  z.object({ type: z.literal('turnPage'), direction: turnDirectionSchema }),
  z.object({ type: z.literal('setImage'), imagePath: z.string(), dataUri: z.string().nullable() }),
  /** A null `color` draws an underline, as for a quote or a note without a highlight. */
  z.object({
    type: z.literal('setHighlights'),
    chapterIndex,
    highlights: z.array(
      z.object({
        id: z.string(),
        range: textRangeSchema,
        color: highlightColorSchema.nullable(),
        hasNote: z.boolean(),
      }),
    ),
  }),
  /** Shows `question` below the chapter's last line; null removes it. */
  z.object({ type: z.literal('setQuestion'), chapterIndex, question: z.string().nullable() }),
  z.object({ type: z.literal('clearSelection') }),
]);
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type HostMessageOf<Type extends HostMessage['type']> = Extract<HostMessage, { type: Type }>;
export type Highlight = HostMessageOf<'setHighlights'>['highlights'][number];
export type Face = HostMessageOf<'addFaces'>['faces'][number];
export type TurnDirection = z.infer<typeof turnDirectionSchema>;
export type Rect = z.infer<typeof rectSchema>;

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /**
   * `forward` and `backward` are page turns, which can enter a neighbouring chapter. `jump` answers
   * `goTo`. `layout` follows a change of appearance, size, images or `pageCount`, and is not navigation.
   */
  z.object({
    type: z.literal('pageChanged'),
    cause: z.enum(['forward', 'backward', 'jump', 'layout']),
    chapterIndex,
    pageIndex: indexSchema,
    pageCount: z.int().positive(),
    visibleRange: textRangeSchema,
  }),
  /** A page turn found no added chapter in `direction`. */
  z.object({ type: z.literal('edgeReached'), direction: turnDirectionSchema }),
  z.object({ type: z.literal('imagesRequested'), imagePaths: z.array(z.string()) }),
  z.object({ type: z.literal('touched') }),
  z.object({ type: z.literal('centerTapped') }),
  z.object({
    type: z.literal('selected'),
    chapterIndex,
    range: textRangeSchema,
    rect: rectSchema,
  }),
  z.object({ type: z.literal('selectionCleared') }),
  z.object({ type: z.literal('highlightTapped'), id: z.string(), rect: rectSchema }),
  z.object({ type: z.literal('linkTapped'), href: z.string(), isNoteReference: z.boolean() }),
  z.object({ type: z.literal('questionTapped') }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageMessageOf<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;
