import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/database';
import { startSmtpSink } from '../../dev/server/smtpSink';
import { createWebhookSecret, startDoorBridge } from '../door/support/startDoorBridge';
import { createDoorStandIn } from '../doorStandIn';
import { createTestClient } from '../support/testClient';
import { createTestDatabaseUrl } from '../support/testDatabase';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');
const LISTENING_PREFIX = 'Server listening at ';

export function buildServer(entryPoint) {
  return promisify(execFile)(process.execPath, ['build.mjs', entryPoint], { cwd: SERVER_DIRECTORY });
}

/** An empty database, an SMTP server and a door bridge on loopback, with the settings that name them. */
export async function startExternalServices() {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const messages = [];
  const smtpSink = await startSmtpSink((message) => messages.push(message));
  const door = createDoorStandIn();
  const bridge = await startDoorBridge(door.gateway);
  onTestFinished(() => Promise.all([smtpSink.stop(), bridge.stop(), dropDatabase(databaseUrl)]));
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
export function spawnServer(settings) {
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
  onTestFinished(async () => {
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

export async function startServer(settings) {
  const server = spawnServer(settings);
  const { msg } = await server.waitForLogEntry((entry) => entry.msg.startsWith(LISTENING_PREFIX));
  const url = msg.slice(LISTENING_PREFIX.length);
  return { ...server, url, http: createTestClient(url).http };
}
