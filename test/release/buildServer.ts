import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export function buildServer(entryPoint) {
  return promisify(execFile)(process.execPath, ['build.mjs', entryPoint], { cwd: 'server' });
}

/** Vitest's global setup: the tests that run the production server share one build. */
export default async function buildProductionServer() {
  await buildServer('src/main.ts');
}
