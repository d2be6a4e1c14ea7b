import {writeFile} from 'node:fs/promises';
import {routes} from '../src/controllers/index.js';
import {createOpenApiDocument} from '../src/routing/openApi.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
