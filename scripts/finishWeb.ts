import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

async function writeServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,woff2,ttf,png,ico,txt,webmanifest}'],
    // Its default leaves out Expo's `assets/node_modules`.
    globIgnores: ['sw.js'],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: ['services/offline/serviceWorker.ts'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(manifestEntries) },
  });
}

function writeCompressedCopies(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(html|js|ttf|ico|txt|webmanifest)$/.test(name)) continue;
    const path = join(folder, name);
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(content));
  }
}

// Adds to Expo's web export what it needs to work offline and to be served small.
const folder = process.argv[2] ?? 'dist';
void writeServiceWorker(folder).then(() => writeCompressedCopies(folder));
