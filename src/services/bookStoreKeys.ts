/** Excludes `.`, `..`, backslashes and percent escapes, so a key cannot leave its directory. */
const SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

function assertSegments(segments: string[], minimumCount: number): void {
  if (segments.length >= minimumCount && segments.every((part) => SEGMENT_PATTERN.test(part))) {
    return;
  }
  throw new Error(`Invalid BookStore path ${JSON.stringify(segments.join('/'))}.`);
}

/** Throws unless `key` is a relative path below a user's directory. */
export function assertBookStoreKey(key: string): void {
  assertSegments(key.split('/'), 2);
}

/** Throws unless `userId` is a single path segment. */
export function assertUserDirectoryName(userId: string): void {
  assertSegments([userId], 1);
}
