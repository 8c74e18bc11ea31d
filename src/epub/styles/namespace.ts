/** Keeps a book's ids from shadowing DOM globals, and its classes from matching the app's. */
export const NAME_PREFIX = 'book-';

/** Marks the element that stands for a spine item's `html` and `body`. */
export const DOCUMENT_ATTRIBUTE = 'data-document';

/** Wraps a spine item that keeps its layout. A book can neither contain nor close this element. */
export const FIXED_PAGE_ELEMENT = 'fixed-page';

/** Stands for `url()` on a fixed-layout page. Its value is a quoted, percent-encoded archive path. */
export const BACKGROUND_IMAGE_PROPERTY = '--background-image';
