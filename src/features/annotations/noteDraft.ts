import { z } from 'zod';

import type { Annotation } from '@contracts/annotation';

import type { DeviceValue } from '@/storage/deviceValues';

const draftSchema = z.string().nullable();

/** The text in the note field, stored on every keystroke. Unlike `noteBody`, it has no length limit. */
export function getNoteDraftValue({
  id,
  bookId,
}: Pick<Annotation, 'id' | 'bookId'>): DeviceValue<string | null> {
  return { name: `noteDraft-${id}`, bookId, schema: draftSchema, defaultValue: null };
}
