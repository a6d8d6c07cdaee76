import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import subsetFont from 'subset-font';

const FOLDER = 'assets/fonts';
const TEXT_FONTS = [
  'nunito/400Regular/Nunito_400Regular',
  'nunito/600SemiBold/Nunito_600SemiBold',
  'nunito/700Bold/Nunito_700Bold',
  'space-mono/700Bold/SpaceMono_700Bold',
];
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

const packaged = (path: string): Buffer => readFileSync(join('node_modules', path));
const firstGroups = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, group]) => group!);

function sourceIn(folders: string[], wanted: RegExp = /./): string {
  return folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && wanted.test(file))
        .map((file) => readFileSync(join(folder, file), 'utf8')),
    )
    .join('\n')
    .replace(/\/\*.*?\*\//gs, '');
}

/** The icons that the app names, and those of the Paper components that it imports. */
function iconsInUse(): Record<string, number> {
  const sheet = String(packaged('@mdi/font/scss/_variables.scss'));
  const codes = new Map(
    [...sheet.matchAll(/"([\w-]+)": (F\w+)/g)].map(([, name, code]) => [
      name!,
      parseInt(code!, 16),
    ]),
  );
  const own = sourceIn(['app', 'components']);
  const parts = firstGroups(own, /import \{([^}]+)\} from 'react-native-paper'/g)
    .join()
    .match(/\w+/g)!;
  const paper = sourceIn(
    ['node_modules/react-native-paper/src/components'],
    new RegExp(`\\b(${parts.join('|')})\\.tsx$`),
  );
  const asIcon = /(?:\bicon(?:=|: )|\bsource=|(?:Glyph|Icon)\s+name=)["']([\w-]+)["']/g;
  const named = firstGroups(own + paper, asIcon);
  const missing = named.filter((name) => !codes.has(name));
  if (missing.length > 0) throw new Error(`No such icon: ${missing.join(', ')}`);

  // Names also stand in tables and conditions. There, the type checker finds a wrong one.
  const quoted = firstGroups(own, /'([a-z\d-]+)'/g).filter((word) => codes.has(word));
  return Object.fromEntries([...named, ...quoted].sort().map((name) => [name, codes.get(name)!]));
}

/** Cuts the icon font down for every platform, and the text fonts for the web. */
async function writeFonts(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const icons = iconsInUse();
  const iconFont = packaged('@mdi/font/fonts/materialdesignicons-webfont.ttf');
  const glyphs = String.fromCodePoint(...Object.values(icons));
  writeFileSync(`${FOLDER}/icons.json`, `${JSON.stringify(icons, null, 2)}\n`);
  writeFileSync(
    `${FOLDER}/Icons.ttf`,
    await subsetFont(iconFont, glyphs, { targetFormat: 'sfnt' }),
  );

  const letters = [
    ...new Set(`${ASCII}\u00A0${sourceIn(['locales', 'format', 'components', 'payroll'])}`),
  ].join('');
  for (const path of TEXT_FONTS) {
    const font = packaged(`@expo-google-fonts/${path}.ttf`);
    const subset = await subsetFont(font, letters, { targetFormat: 'woff2' });
    writeFileSync(`${FOLDER}/${path.split('/').at(-1)}.woff2`, subset);
  }
}

void writeFonts();
