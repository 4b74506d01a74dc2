import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listBundledFiles, MOBILE_DIRECTORY, PLATFORMS, ROOT_DIRECTORY } from './project.mjs';

const APP_SPECS = ['QuintetSpec.h', 'NativeAudioSessionSpec.java'];

function runReactNative(args) {
  const cli = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}

/** Returns the directory of each bundled package that has native code. */
function listNativePackages(platform) {
  const directories = listBundledFiles(platform).flatMap(
    file => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []
  );
  return [...new Set(directories)]
    .map(directory => path.join(ROOT_DIRECTORY, directory))
    .filter(directory => existsSync(path.join(directory, 'android')));
}

// The CLI links only direct dependencies, so a transitive or second copy would crash at launch.
export function checkAutolinking() {
  const libraries = Object.values(JSON.parse(runReactNative(['config'])).dependencies);
  return PLATFORMS.flatMap(platform =>
    listNativePackages(platform)
      .filter(
        root => !libraries.some(library => library.root === root && library.platforms[platform])
      )
      .map(root => `${root} is bundled but not linked for ${platform}`)
  );
}

export function checkCodegen() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'quintet-codegen-'));
  try {
    runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
    const generatedFiles = readdirSync(outputDirectory, { recursive: true });
    return APP_SPECS.filter(name => !generatedFiles.some(file => file.endsWith(name))).map(
      name => `codegen did not write ${name}`
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
