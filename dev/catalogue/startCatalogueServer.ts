import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { loadDirectoryEntries, loadSampleEntries, type CatalogueEntry } from './catalogueEntries';
import { listBooks } from './listBooks';

interface CatalogueServerOptions {
  host: string;
  /** 0 picks a free port. */
  port: number;
  /** Its EPUB files are listed after the sample books. */
  extraBooksDirectory?: string;
}

interface Reply {
  status: number;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

function createJsonReply(status: number, body: object): Reply {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

/** The routes of Gutendex, and the download and cover routes of Project Gutenberg. */
function createReply(entries: CatalogueEntry[], url: URL): Reply {
  const { pathname, search } = url;
  if (pathname === '/books') return { status: 301, headers: { Location: `/books/${search}` } };
  if (pathname === '/books/') {
    const page = listBooks(entries, url);
    return page ? createJsonReply(200, page) : createJsonReply(404, { detail: 'Invalid page.' });
  }

  const id = Number(/\d+/.exec(pathname)?.[0]);
  const entry = entries.find((candidate) => candidate.id === id);
  const epubPath = `/cache/epub/${id}/pg${id}-images-3.epub`;
  if (entry && pathname === `/ebooks/${id}.epub3.images`) {
    return { status: 302, headers: { Location: epubPath } };
  }
  if (entry && pathname === epubPath) {
    return { status: 200, headers: { 'Content-Type': 'application/epub+zip' }, body: entry.epub };
  }
  if (entry?.cover && pathname === `/cache/epub/${id}/pg${id}.cover.medium.jpg`) {
    return { status: 200, headers: { 'Content-Type': 'image/jpeg' }, body: entry.cover };
  }
  return createJsonReply(404, { detail: 'Not found.' });
}

export async function startCatalogueServer(options: CatalogueServerOptions) {
  const { host, port, extraBooksDirectory } = options;
  const entries = await loadSampleEntries();
  if (extraBooksDirectory) entries.push(...(await loadDirectoryEntries(extraBooksDirectory)));

  const server = createServer((request, response) => {
    // A phone and the browser preview reach this server under different host names.
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    const { status, headers, body = '' } = createReply(entries, url);
    response.writeHead(status, {
      ...headers,
      'Access-Control-Allow-Origin': '*',
      'Content-Length': Buffer.byteLength(body),
    });
    response.end(body);
  });
  await once(server.listen(port, host), 'listening');

  return {
    baseUrl: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
