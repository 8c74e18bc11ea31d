/** A file in memory, for `importFiles`. */
export function createUpload(name: string, content: Uint8Array | string) {
  return { name, mimeType: 'application/epub+zip', buffer: Buffer.from(content) };
}
