import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      existsSync
    );
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** The fake microphone plays `microphoneFile` if it is given, and a beep otherwise. */
export function getLaunchOptions(microphoneFile?: string) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      ...(microphoneFile ? [`--use-file-for-fake-audio-capture=${microphoneFile}`] : []),
    ],
  };
}
