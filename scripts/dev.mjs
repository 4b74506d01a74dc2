// Starts the dev server, then Metro and the web client. When one of them stops, all stop.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 100;
const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));
const SERVER_BINARY = fileURLToPath(new URL('../server/build/quintet-dev', import.meta.url));
const SERVER_URL = `http://${process.env.HOST ?? '127.0.0.1'}:${process.env.PORT ?? 8080}`;

// `go run` would hide the server behind a parent process that does not forward signals.
function compileServer() {
  console.log('Compiling the server. The first build takes a minute or two.');
  const { error, status } = spawnSync('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot run go: ${error.message}. Install Go 1.26 and add it to PATH.`);
  if (status !== 0) process.exit(1);
}

async function isServerReady() {
  const response = await fetch(`${SERVER_URL}/readyz`).catch(() => null);
  return response?.ok ?? false;
}

compileServer();
const server = spawn(SERVER_BINARY, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
const serverExit = once(server, 'exit');
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());

while (!(await isServerReady())) {
  // The server has printed the cause.
  if (server.exitCode !== null || server.signalCode !== null) process.exit(server.exitCode ?? 1);
  await delay(POLL_INTERVAL_MS);
}

const clients = concurrently(
  [
    { name: 'metro', command: 'npm run --silent start --workspace @quintet/mobile' },
    { name: 'web', command: 'npm run --silent dev --workspace @quintet/web' },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' }
);
const clientsExit = clients.result.catch(() => (process.exitCode = 1)).finally(() => server.kill());

const [serverExitCode] = await serverExit;
if (serverExitCode) process.exitCode = serverExitCode;
for (const command of clients.commands) command.kill();
await clientsExit;
