import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/database';
import { startSmtpSink } from '../../dev/server/smtpSink';
import { createWebhookSecret, startDoorBridge } from '../door/support/startDoorBridge';
import { createDoorStandIn } from '../doorStandIn';
import { createTestClient } from '../support/testClient';
import { createTestDatabaseUrl } from '../support/testDatabase';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const LISTENING_PREFIX = 'Server listening at ';

/** An empty database, an SMTP server and a door bridge on loopback, with the settings that name them. */
async function startExternalServices(onFinished) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const messages = [];
  const smtpSink = await startSmtpSink((message) => messages.push(message));
  const door = createDoorStandIn();
  const bridge = await startDoorBridge(door.gateway);
  onFinished(() => Promise.all([smtpSink.stop(), bridge.stop(), dropDatabase(databaseUrl)]));
  const settings = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'https://lintel.example',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Lintel <no-reply@lintel.example>',
    DOOR_BRIDGE_URL: bridge.url,
    DOOR_BRIDGE_SECRET: bridge.secret,
    DOOR_EVENT_SECRET: createWebhookSecret(),
    PORT: '0',
  };
  return { settings, messages, door };
}

/** Runs the built server with no environment but `settings`, in a directory without a .env file. */
function spawnServer(settings, onFinished) {
  const childProcess = spawn(process.execPath, ['main.js'], {
    cwd: path.join(SERVER_DIRECTORY, 'dist'),
    env: settings,
  });
  const exit = Promise.all([once(childProcess, 'close'), text(childProcess.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  const logLines = [];
  const lineReader = createInterface(childProcess.stdout).on('line', (line) => logLines.push(line));
  onFinished(async () => {
    childProcess.kill('SIGKILL');
    await exit;
  });

  async function waitForLogEntry(isExpected) {
    for (;;) {
      const entry = logLines.map((line) => JSON.parse(line)).find(isExpected);
      if (entry) return entry;
      const { stderr } = await Promise.race([once(lineReader, 'line'), exit]);
      if (stderr !== undefined) throw new Error(`the server exited before the expected log entry: ${stderr}`);
    }
  }

  return { childProcess, exit, logLines, waitForLogEntry };
}

async function startServer(settings, onFinished) {
  const server = spawnServer(settings, onFinished);
  const { msg } = await server.waitForLogEntry((entry) => entry.msg.startsWith(LISTENING_PREFIX));
  const url = msg.slice(LISTENING_PREFIX.length);
  return { ...server, url, http: createTestClient(url).http };
}

/** `onFinished` registers the function that stops each thing that is started. */
export function createProductionHarness(onFinished) {
  return {
    startExternalServices: () => startExternalServices(onFinished),
    spawnServer: (settings) => spawnServer(settings, onFinished),
    startServer: (settings) => startServer(settings, onFinished),
  };
}
