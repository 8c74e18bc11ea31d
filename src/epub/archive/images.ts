import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { TimeSlicer } from '../TimeSlicer';

/** A multiple of both 3 and 4, so that chunks encode and decode without padding. */
const BASE64_CHUNK_LENGTH = 48 * 1024;
const SIGNATURE_BYTE_COUNT = 4096;

export const SVG_MEDIA_TYPE = 'image/svg+xml';

const IMAGE_FORMATS = [
  { mediaType: 'image/jpeg', extension: 'jpg', signature: /^\xff\xd8\xff/ },
  { mediaType: 'image/png', extension: 'png', signature: /^\x89PNG/ },
  { mediaType: 'image/gif', extension: 'gif', signature: /^GIF8/ },
  { mediaType: 'image/webp', extension: 'webp', signature: /^RIFF[^]{4}WEBP/ },
  { mediaType: 'image/avif', extension: 'avif', signature: /^[^]{4}ftypavif/ },
  { mediaType: 'image/bmp', extension: 'bmp', signature: /^BM/ },
  {
    mediaType: SVG_MEDIA_TYPE,
    extension: 'svg',
    signature: /^(?![^]*<html)[^]*<(?:!DOCTYPE )?svg/,
  },
];

/** Identifies an image by its content, since manifests often declare the wrong media type. */
export function detectImageFormat(bytes: Uint8Array) {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return IMAGE_FORMATS.find((format) => format.signature.test(prefix)) ?? null;
}

export async function encodeDataUri(
  bytes: Uint8Array,
  mediaType: string,
  slicer: TimeSlicer,
): Promise<string> {
  const parts = [`data:${mediaType};base64,`];
  for (let start = 0; start < bytes.length; start += BASE64_CHUNK_LENGTH) {
    parts.push(toBase64(bytes.subarray(start, start + BASE64_CHUNK_LENGTH)));
    await slicer.yieldIfNeeded();
  }
  return parts.join('');
}

/** Resolves with null when the content of `dataUri` is not valid base64. */
export async function decodeDataUri(
  dataUri: string,
  slicer: TimeSlicer,
): Promise<Uint8Array | null> {
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1).replace(/\s+/g, '');
  const bytes = new Uint8Array(Math.ceil((base64.length * 3) / 4));
  let byteCount = 0;
  try {
    for (let start = 0; start < base64.length; start += BASE64_CHUNK_LENGTH) {
      const chunk = fromBase64(base64.slice(start, start + BASE64_CHUNK_LENGTH));
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
      await slicer.yieldIfNeeded();
    }
  } catch {
    return null;
  }
  return bytes.slice(0, byteCount);
}
