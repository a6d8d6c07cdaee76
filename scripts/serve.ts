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

/** `dev` makes a browser ask again, so that it never keeps an older build's page. */
export const serveFolder = (folder: string, port?: number): Promise<Served> =>
  serve(sirv(folder, { dev: true }), port);
