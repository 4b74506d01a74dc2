import { execSync } from 'node:child_process';
import buildTestServer from '../../test/buildTestServer';

export default function buildServerAndClient(): void {
  buildTestServer();
  execSync('npm run --silent build:dev --workspace @quintet/web -- --logLevel warn', {
    stdio: 'inherit',
  });
}
