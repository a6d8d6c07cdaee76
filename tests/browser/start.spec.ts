import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { expect, test } from './support/app';

test('the start script serves on 127.0.0.1 whatever HOST says, and past a taken port', async ({
  app,
}) => {
  const env = { ...process.env, HOST: '127.0.0.2', PORT: new URL(process.env.RELEASE_URL).port };
  const server = spawn(process.execPath, ['--import', 'tsx', 'scripts/start.ts'], { env });
  try {
    const printed = [];
    for await (const line of createInterface(server.stdout)) {
      printed.push(line);
      if (line.includes('http')) break;
    }
    expect(printed.join('\n')).toMatch(/is taken.*\n.* http:\/\/127\.0\.0\.1:\d+$/);
    await app.open({ url: printed.at(-1).split(' ').at(-1) });
    await expect(app.id('onboarding')).toBeVisible();
  } finally {
    server.kill();
  }
});
