import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export const HOST = '127.0.0.1';

export interface Served {
  url: string;
  close(): void;
}

/** Without a port, it takes a free one. */
export async function serve(listener: RequestListener, port: number = 0): Promise<Served> {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

const HASHED = /[\da-f]{32}/;

/** Any path of the app gets its page. A hashed file never changes; the rest are asked for again. */
export function folderListener(folder: string): RequestListener {
  return sirv(folder, {
    dev: true,
    single: true,
    etag: true,
    gzip: true,
    brotli: true,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}

export const serveFolder = (folder: string, port?: number): Promise<Served> =>
  serve(folderListener(folder), port);
