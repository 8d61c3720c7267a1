import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createTestClient } from './testClient';

/** Starts the real server, with its worker and the real time, for tests that cannot load it in their own process. */
export async function startServerProcess({ isSeeded = false } = {}) {
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, 'serverProcess.ts'), ...(isSeeded ? ['--seed'] : [])];
  const childProcess = spawn(process.execPath, nodeArguments, { stdio: ['pipe', 'pipe', 'inherit'] });
  const exit = once(childProcess, 'exit');
  const url = String(await Promise.race([once(childProcess.stdout, 'data'), exit])).trim();
  if (!url.startsWith('http://')) throw new Error(`the server process did not start: ${url}`);
  childProcess.stdout.pipe(process.stderr);

  const { http } = createTestClient(url);
  return {
    url,
    setDoorResponseMode: (responseMode) => http.put('/dev/door', { responseMode }),
    /** Moves the server's clock ahead of the real time. */
    setClockOffset: (offsetSeconds) => http.put('/test/clock', { offsetSeconds }),
    async isUnlocked(roomId, passcode, timestamp?) {
      const { data } = await http.post('/dev/door/unlock', { roomId, passcode, timestamp });
      return data.isUnlocked;
    },
    async stop() {
      childProcess.stdin.end();
      await exit;
    },
  };
}
