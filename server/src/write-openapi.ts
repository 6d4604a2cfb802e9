import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from './openapi.factory.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`);
