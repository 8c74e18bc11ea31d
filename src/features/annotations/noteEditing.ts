import { MAX_NOTE_LENGTH } from '@contracts/limits';

import type { Account } from '@/storage/account';

import { deleteAnnotation, type AnnotationFields } from './annotationRecords';
import { getNoteDraftValue } from './noteDraft';

/** Also stores a new `annotation`, so that its draft can be found after the app is killed. */
export function saveNoteDraft(
  { storage }: Account,
  annotation: AnnotationFields,
  text: string,
): void {
  if (!storage.annotations.get(annotation.id)) void storage.annotations.put(annotation);
  void storage.deviceValues.set(getNoteDraftValue(annotation), text);
}

/** Moves the draft into the annotation. A draft over `MAX_NOTE_LENGTH` stays a draft. */
export function commitNoteDraft(
  account: Account,
  annotationId: string,
): 'unchanged' | 'saved' | 'tooLong' {
  const { annotations, deviceValues } = account.storage;
  const annotation = annotations.get(annotationId);
  if (!annotation) return 'unchanged';
  const draftValue = getNoteDraftValue(annotation);
  const text = deviceValues.get(draftValue)?.trim();
  if (text === undefined) return 'unchanged';
  if (text.length > MAX_NOTE_LENGTH) return 'tooLong';

  const isQuote = annotation.kind === 'quote';
  void deviceValues.remove(draftValue);
  if (text !== '') {
    void annotations.update(annotationId, { noteBody: text, kind: isQuote ? 'quote' : 'note' });
  } else if (isQuote || annotation.color !== null) {
    void annotations.update(annotationId, {
      noteBody: null,
      kind: isQuote ? 'quote' : 'highlight',
    });
  } else {
    deleteAnnotation(account, annotationId);
  }
  return 'saved';
}
