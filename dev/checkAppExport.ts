// Fails when a phone bundle in dist/ was built from a file that must not ship.
import { readFileSync } from 'node:fs';

import { z } from 'zod';

const FORBIDDEN_SOURCE = /^\/(dev|test|bench|domain\/src\/responses)\/|\.test\.tsx?$/;

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
// Requiring the entry point shows that the paths have the form that FORBIDDEN_SOURCE expects.
const sourceMapSchema = z.object({ sources: z.array(z.string()).refine((sources) => sources.includes('/index.tsx')) });

for (const [platform, { bundle }] of Object.entries(metadataSchema.parse(readJson('metadata.json')).fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} sources, and none that must not ship.`);
}
