import Trash2 from 'lucide-react-native/icons/trash-2';
import { v4 as createUuid } from 'uuid';

import type { Annotation } from '@contracts/annotation';

import { showToast } from '@/components/overlay/Toast';
import type { Account } from '@/storage/account';
import type { RecordFields } from '@/storage/collection';

import { getNoteDraftValue } from './noteDraft';

export type AnnotationFields = RecordFields<Annotation>;
export type Passage = Pick<
  Annotation,
  'bookId' | 'chapterIndex' | 'chapterTitle' | 'cfiRange' | 'text'
>;

export const KIND_LABELS = { highlight: 'Highlight', quote: 'Quote', note: 'Note' };

/** Builds a record without storing it. */
export function createAnnotation(
  { services }: Account,
  { bookId, chapterIndex, chapterTitle, cfiRange, text }: Passage,
  fields: Pick<Annotation, 'kind'> & Partial<Pick<Annotation, 'color' | 'question'>>,
): AnnotationFields {
  return {
    id: createUuid(),
    bookId,
    chapterIndex,
    chapterTitle,
    cfiRange,
    text,
    color: null,
    noteBody: null,
    question: null,
    createdAt: services.clock.getTime(),
    ...fields,
  };
}

export function deleteAnnotation({ storage }: Account, annotationId: string): void {
  const annotation = storage.annotations.get(annotationId);
  if (!annotation) return;
  const draftValue = getNoteDraftValue(annotation);
  const draft = storage.deviceValues.get(draftValue);
  void storage.deviceValues.remove(draftValue);
  void storage.annotations.remove(annotationId);

  function restoreAnnotation(fields: AnnotationFields) {
    void storage.annotations.put(fields);
    if (draft !== null) void storage.deviceValues.set(draftValue, draft);
  }

  showToast({
    icon: Trash2,
    message: `${KIND_LABELS[annotation.kind]} deleted`,
    action: { label: 'Undo', onPress: () => restoreAnnotation(annotation) },
  });
}
