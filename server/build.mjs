// Usage: node build.mjs ENTRY_POINT. Bundles it into dist/main.js, unless it imports anything that must not ship.
import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

const SHIPPED_PATH = /^(src|\.\.\/domain\/src)\/(?!.*\.test\.ts$)|(^|\/)node_modules\//;

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
const options = {
  entryPoints: { main: process.argv[2], readCellValuesWorker: 'src/ledger/readCellValuesWorker.js' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  tsconfig: '../tsconfig.node.json',
  // The domain workspace is TypeScript source, so it is bundled. The other packages load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@lintel/domain'),
};

const { metafile } = await build({ ...options, metafile: true, write: false });
const forbiddenPaths = Object.keys(metafile.inputs).filter((path) => !SHIPPED_PATH.test(path));
if (forbiddenPaths.length > 0) {
  console.error(`The server build must not contain ${forbiddenPaths.join(', ')}.`);
  process.exit(1);
}
await build({ ...options, logLevel: 'info' });
