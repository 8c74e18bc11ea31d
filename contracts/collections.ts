import { z } from 'zod';

import { annotationSchema } from './annotation';
import { bookSchema, readingPositionSchema } from './book';
import { bookCompletionSchema, bookDeletionSchema } from './bookDeletion';
import { chapterStateSchema, outlineSchema } from './chapter';
import { insightSchema } from './insight';
import { personalitySchema } from './personality';
import { sessionSchema } from './session';
import { summarySchema } from './summary';
import { syncedRecordSchema } from './syncedRecord';
import { readerPrefsSchema, userSchema } from './user';

/** Every synced collection, in upload order: a deletion precedes a book, and a book its records. */
export const recordSchemas = {
  bookDeletions: bookDeletionSchema,
  users: userSchema,
  preferences: readerPrefsSchema,
  books: bookSchema,
  positions: readingPositionSchema,
  annotations: annotationSchema,
  outlines: outlineSchema,
  chapterStates: chapterStateSchema,
  sessions: sessionSchema,
  bookCompletions: bookCompletionSchema,
  summaries: summarySchema,
  insights: insightSchema,
  personality: personalitySchema,
};

export type CollectionName = keyof typeof recordSchemas;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof recordSchemas)[Name]>;

export const COLLECTION_NAMES = Object.keys(recordSchemas) as CollectionName[];

/** The collections whose records are deleted with their book. */
export const BOOK_COLLECTION_NAMES: CollectionName[] = [
  'books',
  'positions',
  'annotations',
  'outlines',
  'chapterStates',
  'summaries',
  'insights',
];

export const SERVER_WRITTEN_COLLECTION_NAMES: CollectionName[] = [
  'summaries',
  'insights',
  'personality',
];

/** What remains of a removed record: enough to win over an older edit, and none of its content. */
export const tombstoneSchema = syncedRecordSchema.extend({
  deleted: z.literal(true),
  bookId: z.uuid().optional(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** The fields that storage and sync read from a record of any collection. */
export interface AnyRecord {
  id: string;
  updatedAt: number;
  deleted: boolean;
  bookId?: string;
}

const compiledSchemas = new Map<z.ZodType<AnyRecord>, z.ZodType<AnyRecord>>();

/** Start-up validates every stored record, which a compiled schema does five times faster on Hermes. */
function getCompiledSchema(schema: z.ZodType<AnyRecord>): z.ZodType<AnyRecord> {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

/** Returns null when `value` is neither a record of `collection` nor a tombstone. */
export function parseRecord(collection: CollectionName, value: unknown): AnyRecord | null {
  const isTombstone = Object(value).deleted === true;
  const schema: z.ZodType<AnyRecord> = isTombstone ? tombstoneSchema : recordSchemas[collection];
  return getCompiledSchema(schema).safeParse(value).data ?? null;
}

/** The id of the book that `record` is deleted with, or null when it outlives every book. */
export function getOwningBookId(collection: CollectionName, record: AnyRecord): string | null {
  if (collection === 'books') return record.id;
  return BOOK_COLLECTION_NAMES.includes(collection) ? (record.bookId ?? null) : null;
}
