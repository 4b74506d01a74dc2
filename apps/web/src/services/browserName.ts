type NameTable = [name: string, pattern: RegExp][];

// The first match wins: Edge also claims to be Chrome, and Chrome to be Safari.
const BROWSERS: NameTable = [
  ['Edge', /Edg(A|iOS)?\//],
  ['Opera', /OPR\//],
  ['Firefox', /Firefox\/|FxiOS\//],
  ['Chrome', /Chrome\/|CriOS\//],
  ['Safari', /Safari\//],
];
const SYSTEMS: NameTable = [
  ['iPhone', /iPhone/],
  ['iPad', /iPad/],
  ['Android', /Android/],
  ['ChromeOS', /CrOS/],
  ['Mac', /Macintosh/],
  ['Windows', /Windows/],
  ['Linux', /Linux/],
];

/** Returns product names only, which need no translation. Empty for an unknown `userAgent`. */
export function getBrowserName(userAgent: string): string {
  return [BROWSERS, SYSTEMS]
    .flatMap(table => table.find(([, pattern]) => pattern.test(userAgent))?.[0] ?? [])
    .join(' · ');
}
