/** Keeps a book's ids from shadowing DOM globals, and its classes from matching the app's. */
export const NAME_PREFIX = 'book-';

/** Marks the element that stands for a spine item's `html` and `body`. */
export const DOCUMENT_ATTRIBUTE = 'data-document';
