import getPort from 'get-port';

import { HOST, serveFolder } from './serve';

// A browser keeps the user's data by address, so the same port is tried every time.
const PORT = Number(process.env.PORT ?? 8080);

async function start(): Promise<void> {
  const port = await getPort({ host: HOST, port: PORT });
  if (port !== PORT) console.log(`Port ${PORT} is taken. Data saved there does not show here.`);
  console.log(`Chagok is running at ${(await serveFolder('dist', port)).url}`);
}

void start();
