import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { runnerImport, type Plugin } from 'vite';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../build/fonts');
const ICON_NAMES_PATH = path.join(import.meta.dirname, '../../../packages/design/src/iconNames.ts');
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const ICON_FAMILY = 'MaterialDesignIcons';

// One variable font serves the five families, at half the size of the phone's five files.
const TEXT_PACKAGE = '@fontsource-variable/inter';
const TEXT_WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700, ExtraBold: 800 };
const ASCII = String.fromCodePoint(...Array.from({ length: 95 }, (_, index) => 0x20 + index));
const ENGLISH_CHARACTERS = `${ASCII}\u00a0·×–—‘’“”•…−`;
const TEXT_OPTIONS = {
  keepFeatures: ['kern', 'tnum'],
  variationAxes: { wght: { min: TEXT_WEIGHTS.Regular, max: TEXT_WEIGHTS.ExtraBold } },
};

/** A browser downloads `url` only when the page shows a character in `unicodeRange`. */
interface FontFile {
  url: string;
  unicodeRange: string;
}

async function writeSubset(
  sourceId: string,
  fileName: string,
  characters: string,
  options: object = {}
): Promise<FontFile> {
  const source = await readFile(require.resolve(sourceId));
  const subset = await subsetFont(source, characters, { ...options, targetFormat: 'woff2' });
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
  const ranges = Array.from(characters, character => `U+${character.codePointAt(0)?.toString(16)}`);
  return { url: `./${fileName}`, unicodeRange: ranges.join(',') };
}

function formatRule(family: string, file: FontFile, descriptors: string): string {
  const source = `src: url('${file.url}') format('woff2'); unicode-range: ${file.unicodeRange};`;
  return `@font-face { font-family: '${family}'; ${source} ${descriptors} }`;
}

/** Returns the package's own file for each script, as its style sheet lists them. */
async function listScriptFiles(): Promise<FontFile[]> {
  const css = await readFile(require.resolve(`${TEXT_PACKAGE}/wght.css`), 'utf8');
  const matches = css.matchAll(/url\(['"]?\.\/([^'")]+)[^}]*unicode-range: ([^;]+);/g);
  return Array.from(matches, ([, fileId, unicodeRange = '']) => ({
    url: `${TEXT_PACKAGE}/${fileId}`,
    unicodeRange,
  }));
}

async function createTextRules(): Promise<string[]> {
  const latinId = `${TEXT_PACKAGE}/files/inter-latin-wght-normal.woff2`;
  // Where two ranges overlap, a browser uses the later file.
  const files = [
    ...(await listScriptFiles()),
    await writeSubset(latinId, 'subset-text.woff2', ENGLISH_CHARACTERS, TEXT_OPTIONS),
  ];
  return Object.entries(TEXT_WEIGHTS).flatMap(([name, weight]) =>
    files.map(file =>
      formatRule(`Inter-${name}`, file, `font-weight: ${weight}; font-display: swap;`)
    )
  );
}

async function createIconRule(glyphMap: Record<string, number>): Promise<string> {
  // A font supplies a line's metrics only if its range includes the space.
  const characters = ` ${String.fromCodePoint(...Object.values(glyphMap))}`;
  const sourceId = `${ICON_PACKAGE}/fonts/${ICON_FAMILY}.ttf`;
  const file = await writeSubset(sourceId, 'subset-icons.woff2', characters);
  return formatRule(ICON_FAMILY, file, 'font-display: block;');
}

async function loadAllowedGlyphs(): Promise<Record<string, number>> {
  const { module } = await runnerImport<{ ICON_NAMES: string[] }>(ICON_NAMES_PATH);
  const glyphMap = require(`${ICON_PACKAGE}/glyphmaps/${ICON_FAMILY}.json`) as object;
  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => module.ICON_NAMES.includes(name))
  );
}

/** Writes build/fonts/fonts.css, and reduces the icon font and its glyph map to `ICON_NAMES`. */
export function subsetFonts(): Plugin {
  let glyphMap: Record<string, number>;
  return {
    name: 'subset-fonts',
    async buildStart() {
      glyphMap = await loadAllowedGlyphs();
      await mkdir(OUTPUT_DIRECTORY, { recursive: true });
      const rules = [await createIconRule(glyphMap), ...(await createTextRules())];
      await writeFile(path.join(OUTPUT_DIRECTORY, 'fonts.css'), rules.join('\n'));
    },
    load: {
      filter: { id: new RegExp(`/glyphmaps/${ICON_FAMILY}\\.json$`) },
      handler: () => JSON.stringify(glyphMap),
    },
  };
}
