import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';
import { ROOT_DIRECTORY } from './project.mjs';

const FIRST_LOAD_BUDGET_BYTES = 500_000;

/** Builds in memory, which yields each chunk's modules without publishing a source map. */
export async function buildWebClient() {
  const root = path.join(ROOT_DIRECTORY, 'apps/web');
  const { output } = await build({ root, logLevel: 'error', build: { write: false } });
  return output;
}

function measureGzipBytes(files) {
  return files.reduce((total, file) => total + gzipSync(file.code ?? file.source).length, 0);
}

export function checkFirstLoad(webClient) {
  const page = webClient.find(file => file.fileName === 'index.html');
  const pageBytes = measureGzipBytes([
    page,
    ...webClient.filter(file => page.source.includes(file.fileName)),
  ]);
  // The subsets that English text and the icons need.
  const fontBytes = measureGzipBytes(webClient.filter(file => file.fileName.includes('/subset-')));
  const summary = `${pageBytes} bytes of page, script and style, and ${fontBytes} of fonts (gzip)`;
  console.log(`     ${summary}`);
  return pageBytes + fontBytes > FIRST_LOAD_BUDGET_BYTES
    ? [`the sum exceeds ${FIRST_LOAD_BUDGET_BYTES} bytes`]
    : [];
}
