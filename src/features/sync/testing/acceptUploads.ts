/** A `syncRecords` response that accepts every upload and has nothing to download. */
export function acceptUploads({ uploads, cursor }) {
  const results = uploads.map(() => ({ status: 'accepted' }));
  return { status: 'applied', results, downloads: [], cursor, hasMore: false };
}
