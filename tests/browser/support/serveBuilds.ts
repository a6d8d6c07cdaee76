import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { serveFolder } from '@/scripts/serve';

export const OTHER_BUILD = '.cache/web-with-analytics';

/** Serves the release build, and a second one that has somewhere to send events. */
export default async function serveBuilds() {
  // Metro's cache, which keeps inlined settings, lives in the temporary folder.
  const ownCache = resolve('.cache/metro-with-analytics');
  mkdirSync(ownCache, { recursive: true });
  execSync(`npm run export:web -- --output-dir ${OTHER_BUILD}`, {
    env: {
      ...process.env,
      TMPDIR: ownCache,
      TEMP: ownCache,
      EXPO_PUBLIC_ANALYTICS_ENDPOINT: '/events',
      EXPO_PUBLIC_ANALYTICS_RECIPIENT: 'Example Inc.',
      EXPO_PUBLIC_ANALYTICS_CONTACT: 'privacy@example.com',
      EXPO_PUBLIC_ANALYTICS_RETENTION_DAYS: '90',
    },
  });
  execSync(`npx tsx scripts/finishWeb.ts ${OTHER_BUILD}`);
  const [release, analytics] = await Promise.all([serveFolder('dist'), serveFolder(OTHER_BUILD)]);
  Object.assign(process.env, { RELEASE_URL: release.url, ANALYTICS_URL: analytics.url });
  return () => [release, analytics].forEach((server) => server.close());
}
