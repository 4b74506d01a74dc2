// Builds both release bundles and compiles them with Hermes, as Gradle and Xcode do.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '..');
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// These bundles are a check, so they need no real address. A .invalid name never resolves.
const serverUrl = process.env.QUINTET_SERVER_URL ?? 'https://quintet.invalid';

function getPackageFile(packageName, relativePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function runCommand(command, args) {
  const env = { ...process.env, QUINTET_SERVER_URL: serverUrl };
  execFileSync(command, args, { cwd: MOBILE_DIRECTORY, env, stdio: 'inherit' });
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'build', platform);
  const scriptPath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    getPackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${scriptPath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const hermes = getPackageFile('hermes-compiler', `hermesc/${HERMES_BINARIES[process.platform]}`);
  runCommand(hermes, ['-emit-binary', '-O', '-w', '-out', bytecodePath, scriptPath]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`
  );
}
