import {
  getBOMEncoding,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { TimeSlicer } from '../TimeSlicer';

const CHUNK_BYTE_COUNT = 32 * 1024;
const DECLARATION_BYTE_COUNT = 100;
const SINGLE_BYTE_ENCODING_PATTERN = /^(?:windows|iso-8859|koi8)-/;

export interface TextChunk {
  text: string;
  /** `text` in UTF-8. */
  bytes: Uint8Array;
}

/** Decodes `bytes` in chunks that end on character boundaries, so that each can be stored alone. */
export async function decodeChunks(bytes: Uint8Array, slicer: TimeSlicer): Promise<TextChunk[]> {
  const utf8Bytes = convertToUtf8(bytes);
  const chunks: TextChunk[] = [];
  for (let start = 0; start < utf8Bytes.length;) {
    let end = start + CHUNK_BYTE_COUNT;
    while (isContinuationByte(utf8Bytes[end] ?? 0)) end++;
    const chunkBytes = utf8Bytes.slice(start, end);
    chunks.push({ text: utf8toStringLoose(chunkBytes), bytes: chunkBytes });
    start = end;
    await slicer.yieldIfNeeded();
  }
  return chunks;
}

export async function decodeText(bytes: Uint8Array, slicer: TimeSlicer): Promise<string> {
  return joinChunks(await decodeChunks(bytes, slicer));
}

export function joinChunks(chunks: TextChunk[]): string {
  return chunks.map((chunk) => chunk.text).join('');
}

function isContinuationByte(byte: number): boolean {
  return (byte & 0b1100_0000) === 0b1000_0000;
}

function convertToUtf8(bytes: Uint8Array): Uint8Array {
  const encoding = getBOMEncoding(bytes) ?? findDeclaredEncoding(bytes);
  return encoding ? utf8fromStringLoose(legacyHookDecode(bytes, encoding)) : bytes;
}

/** Returns null for UTF-8, which is the default of XML. */
function findDeclaredEncoding(bytes: Uint8Array): string | null {
  const prefix = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_COUNT));
  if (prefix.startsWith('<\0')) return 'utf-16le';
  if (prefix.startsWith('\0<')) return 'utf-16be';
  const encoding = normalizeEncoding(/encoding=["']([\w-]+)/.exec(prefix)?.[1] ?? '');
  return encoding && SINGLE_BYTE_ENCODING_PATTERN.test(encoding) ? encoding : null;
}
