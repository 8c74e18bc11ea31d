// The page bundles this module. `zod/mini` is tree-shaken, whereas a value import of a schema from
// contracts/ would add all of `zod` to the script that first text waits for.
import * as z from 'zod/mini';

import type { HighlightColor } from '@contracts/annotation';
import { FONT_SIZE_RANGE, LINE_HEIGHT_RANGE } from '@contracts/limits';
import type { Appearance } from '@contracts/user';

const indexSchema = z.int().check(z.nonnegative());
const textRangeSchema = z.object({ start: indexSchema, end: indexSchema });
/** In CSS pixels from the top left corner of the WebView. */
const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
const turnDirectionSchema = z.enum(['forward', 'backward']);
const highlightColorSchema = z.enum([
  'yellow',
  'green',
  'blue',
  'pink',
]) satisfies z.ZodMiniType<HighlightColor>;
const appearanceSchema = z.object({
  theme: z.enum(['light', 'sepia', 'dark']),
  font: z.enum(['literata', 'inter', 'atkinson']),
  fontSize: z.number().check(z.gte(FONT_SIZE_RANGE.min), z.lte(FONT_SIZE_RANGE.max)),
  lineHeight: z.number().check(z.gte(LINE_HEIGHT_RANGE.min), z.lte(LINE_HEIGHT_RANGE.max)),
}) satisfies z.ZodMiniType<Appearance>;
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
    language: z.nullable(z.string()),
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
    allowsPartialLayout: z.optional(z.boolean()),
  }),
  z.object({ type: z.literal('turnPage'), direction: turnDirectionSchema }),
  z.object({ type: z.literal('setImage'), imagePath: z.string(), dataUri: z.nullable(z.string()) }),
  /** A null `color` draws an underline, as for a quote or a note without a highlight. */
  z.object({
    type: z.literal('setHighlights'),
    chapterIndex,
    highlights: z.array(
      z.object({
        id: z.string(),
        range: textRangeSchema,
        color: z.nullable(highlightColorSchema),
        hasNote: z.boolean(),
      }),
    ),
  }),
  /** Shows `question` below the chapter's last line; null removes it. */
  z.object({ type: z.literal('setQuestion'), chapterIndex, question: z.nullable(z.string()) }),
  z.object({ type: z.literal('clearSelection') }),
]);
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type HostMessageOf<Type extends HostMessage['type']> = Extract<HostMessage, { type: Type }>;
export type Highlight = HostMessageOf<'setHighlights'>['highlights'][number];
export type Face = HostMessageOf<'addFaces'>['faces'][number];
export type TurnDirection = z.infer<typeof turnDirectionSchema>;
export type Rect = z.infer<typeof rectSchema>;

/** Lazy, because only the host parses with it and the page would construct it before first text. */
export const pageMessageSchema = z.lazy(() =>
  z.discriminatedUnion('type', [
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
      pageCount: z.int().check(z.positive()),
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
  ]),
);
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageMessageOf<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;
