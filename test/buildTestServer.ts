import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export const TEST_SERVER_BINARY = path.join(ROOT_DIRECTORY, 'server', 'build', 'testserver');

/** The global set-up of Jest and Playwright. Compiling here keeps the build out of every test's timeout. */
export default function buildTestServer(): void {
  execFileSync('go', ['build', '-o', TEST_SERVER_BINARY, './test/cmd/testserver'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}
