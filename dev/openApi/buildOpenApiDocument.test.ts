import { expect, it } from 'vitest';

import { buildOpenApiDocument } from './buildOpenApiDocument';

// `npm run docs:api` rewrites the file.
it('matches docs/openapi.json', async () => {
  await expect(await buildOpenApiDocument()).toMatchFileSnapshot('../../docs/openapi.json');
});
