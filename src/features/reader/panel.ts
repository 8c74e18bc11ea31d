import type { AnnotationFields } from '@/features/annotations/annotationRecords';
import type { LinkTarget } from '@/epub/types';

/** The sheet or dialog above the page. At most one is open. */
export type Panel =
  | { kind: 'appearance' | 'contents' | 'search' | 'story' }
  | { kind: 'note'; annotation: AnnotationFields }
  | Extract<LinkTarget, { kind: 'footnote' | 'external' }>;
