// Runs the dev server, the browser preview and Metro together. When one ends, the others are stopped.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { DEV_SERVER_PORT, getLanOrigin } from './addresses';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const EXPO_CLI = require.resolve('expo/bin/cli');
/** Without internet access, the Expo CLI otherwise fails while it checks dependency versions. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

const childProcesses = [
  spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'server/main.ts')], {
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [EXPO_CLI, 'start', '--localhost', '--port', PREVIEW_PORT], {
    cwd: path.join(__dirname, 'preview'),
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: `http://localhost:${DEV_SERVER_PORT}`,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  }),
  // Metro owns the terminal, where it draws the QR code and reads its key commands.
  spawn(process.execPath, [EXPO_CLI, 'start', '--port', METRO_PORT], {
    env: { ...EXPO_ENVIRONMENT, LINTEL_API_URL: getLanOrigin() },
    stdio: 'inherit',
  }),
];

function stopChildProcesses(): void {
  for (const childProcess of childProcesses) childProcess.kill();
}

for (const childProcess of childProcesses) {
  childProcess.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
}
process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);

console.log(`Preview      http://localhost:${PREVIEW_PORT}`);
