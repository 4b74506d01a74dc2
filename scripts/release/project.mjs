import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const PLATFORMS = ['ios', 'android'];

export function readProjectFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

export function getRelativePath(absolutePath) {
  return path.relative(ROOT_DIRECTORY, absolutePath).replaceAll(path.sep, '/');
}

export function isOwnFile(relativePath) {
  return (
    /^(apps|packages|test|e2e)\//.test(relativePath) && !relativePath.includes('node_modules/')
  );
}

/** Returns the files in the release bundle of `platform`, relative to the repository. */
export function listBundledFiles(platform) {
  const sourceMapPath = `apps/mobile/build/${platform}/index.js.map`;
  if (!existsSync(path.join(ROOT_DIRECTORY, sourceMapPath))) {
    throw new Error(`${sourceMapPath} does not exist: run "npm run bundle" first`);
  }
  const { sources } = JSON.parse(readProjectFile(sourceMapPath));
  return sources.filter(source => path.isAbsolute(source)).map(getRelativePath);
}

/** Returns the project's own scripts that reach a phone. */
export function listPhoneSources() {
  const files = new Set(PLATFORMS.flatMap(listBundledFiles));
  return [...files].filter(file => isOwnFile(file) && /\.(js|tsx?)$/.test(file));
}
