import { OPERATION_NAMES } from '@lintel/domain';
import { expect, it } from 'vitest';

import { buildOpenApiDocument } from './buildOpenApiDocument';

// `npm run docs:api` rewrites the file.
it('matches docs/openapi.json', async () => {
  await expect(await buildOpenApiDocument()).toMatchFileSnapshot('../../docs/openapi.json');
});

it('describes the payload of every operation', async () => {
  const { paths } = JSON.parse(await buildOpenApiDocument());

  const { anyOf } = paths['/outbox'].post.requestBody.content['application/json'].schema;

  expect(anyOf.map(({ title }) => title)).toEqual(OPERATION_NAMES);
});

it('defines every schema that it refers to', async () => {
  const text = await buildOpenApiDocument();

  const referencedNames = new Set(text.match(/(?<="\$ref": "#\/components\/schemas\/)\w+/g));

  expect([...referencedNames].sort()).toEqual(Object.keys(JSON.parse(text).components.schemas).sort());
});
