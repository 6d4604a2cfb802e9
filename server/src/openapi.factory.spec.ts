import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createOpenApiDocument } from './openapi.factory.js';

it('matches openapi.json, which `npm run openapi` updates', async () => {
  const committedJson = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(await createOpenApiDocument()).toEqual(JSON.parse(committedJson));
});
