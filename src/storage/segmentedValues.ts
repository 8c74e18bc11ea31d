/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a segment stays under 1 MB. */
const MAX_SEGMENT_LENGTH = 300_000;
const SEGMENT_SEPARATOR = '#';

export function getSegmentKey(key: string, segmentIndex: number): string {
  return segmentIndex === 0 ? key : `${key}${SEGMENT_SEPARATOR}${segmentIndex}`;
}

export function isContinuationKey(key: string): boolean {
  return key.includes(SEGMENT_SEPARATOR);
}

/** Splits `value` between code points: a native store corrupts half of a surrogate pair. */
export function splitIntoSegments(value: string): string[] {
  if (value.length <= MAX_SEGMENT_LENGTH) return [value];
  const endsInsidePair = /[\uD800-\uDBFF]/.test(value.charAt(MAX_SEGMENT_LENGTH - 1));
  const length = endsInsidePair ? MAX_SEGMENT_LENGTH - 1 : MAX_SEGMENT_LENGTH;
  return [value.slice(0, length), ...splitIntoSegments(value.slice(length))];
}
