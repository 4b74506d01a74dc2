import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';
import { ICON_NAMES, type IconName } from '../../../packages/design/src/iconNames.ts';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../build/fonts');
const TEXT_FONT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets/fonts');
const TEXT_FAMILIES = ['Regular', 'Medium', 'SemiBold', 'Bold', 'ExtraBold'].map(
  weight => `Inter-${weight}`
);
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const ICON_FAMILY = 'MaterialDesignIcons';

const SUBSET_OPTIONS = {
  targetFormat: 'woff2' as const,
  keepFeatures: ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
  noHinting: true,
};

type CodePointRange = readonly [first: number, last: number];

// A browser downloads a subset only when the page shows one of its characters.
const TEXT_SUBSETS: Record<string, CodePointRange[]> = {
  basic: [
    [0x20, 0x7e],
    [0xa0, 0xa0],
    [0xb7, 0xb7],
    [0xd7, 0xd7],
    [0x2013, 0x2026],
    [0x2212, 0x2212],
  ],
  western: [
    [0xa1, 0xb6],
    [0xb8, 0xd6],
    [0xd8, 0xff],
    [0x20ac, 0x20ac],
  ],
  extended: [
    [0x100, 0x52f],
    [0x1e00, 0x1fff],
  ],
};

const allGlyphs = require(`${ICON_PACKAGE}/glyphmaps/${ICON_FAMILY}.json`) as Record<
  IconName,
  number
>;
const allowedGlyphs = Object.fromEntries(ICON_NAMES.map(name => [name, allGlyphs[name]]));

/** Writes one subset of the font at `sourcePath`, and returns its CSS rule. */
async function writeSubset(sourcePath: string, subsetName: string, ranges: CodePointRange[]) {
  const family = path.basename(sourcePath, '.ttf');
  const fileName = `${family}-${subsetName}.woff2`;
  const codePoints = ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset)
  );
  const text = String.fromCodePoint(...codePoints);
  const subset = await subsetFont(await readFile(sourcePath), text, SUBSET_OPTIONS);
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
  const unicodeRange = ranges.map(range => `U+${range.map(point => point.toString(16)).join('-')}`);
  return `@font-face {
  font-family: '${family}';
  font-display: ${family === ICON_FAMILY ? 'block' : 'swap'};
  src: url('./${fileName}') format('woff2');
  unicode-range: ${unicodeRange.join(', ')};
}`;
}

/** Writes build/fonts/fonts.css, and reduces the icon font and its glyph map to `ICON_NAMES`. */
export function subsetFonts(): Plugin {
  return {
    name: 'subset-fonts',
    async buildStart() {
      await mkdir(OUTPUT_DIRECTORY, { recursive: true });
      // A font supplies a line's metrics only if its range includes the space.
      const iconRanges = [0x20, ...Object.values(allowedGlyphs)].map(
        point => [point, point] as const
      );
      const iconFontPath = require.resolve(`${ICON_PACKAGE}/fonts/${ICON_FAMILY}.ttf`);
      const rules = [await writeSubset(iconFontPath, 'icons', iconRanges)];
      for (const family of TEXT_FAMILIES) {
        for (const [name, ranges] of Object.entries(TEXT_SUBSETS)) {
          rules.push(await writeSubset(`${TEXT_FONT_DIRECTORY}/${family}.ttf`, name, ranges));
        }
      }
      await writeFile(path.join(OUTPUT_DIRECTORY, 'fonts.css'), rules.join('\n'));
    },
    load: {
      filter: { id: new RegExp(`/glyphmaps/${ICON_FAMILY}\\.json$`) },
      handler: () => JSON.stringify(allowedGlyphs),
    },
  };
}
