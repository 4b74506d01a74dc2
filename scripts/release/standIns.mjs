import { execFileSync } from 'node:child_process';
import {
  getRelativePath,
  isOwnFile,
  listBundledFiles,
  PLATFORMS,
  ROOT_DIRECTORY,
} from './project.mjs';

const STAND_IN_PATH = /(^|\/)(dev|test|e2e)(\/|$)|\.test\./;

function listServerPackages() {
  const output = execFileSync('go', ['-C', 'server', 'list', '-deps', './cmd/quintet'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  return output.split('\n').filter(name => name.startsWith('quintet/server/'));
}

export function checkStandIns(webClient) {
  const webFiles = webClient.flatMap(file => file.moduleIds ?? []).map(getRelativePath);
  const products = [
    ...PLATFORMS.map(platform => [platform, listBundledFiles(platform).filter(isOwnFile)]),
    ['web', webFiles.filter(isOwnFile)],
    ['server', listServerPackages()],
  ];
  return products.flatMap(([product, sources]) =>
    sources.length === 0
      ? [`${product} holds no source of this project`]
      : sources.filter(name => STAND_IN_PATH.test(name)).map(name => `${product} holds ${name}`)
  );
}
