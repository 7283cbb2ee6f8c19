import { writeFile } from 'node:fs/promises';

import { format } from 'prettier';

import {
  generateOpenApiDocument,
  OPEN_API_PATH,
} from '../server/test/support/openApiDocument';

async function writeOpenApi(): Promise<void> {
  const json = JSON.stringify(await generateOpenApiDocument());
  await writeFile(OPEN_API_PATH, await format(json, { parser: 'json' }));
}

void writeOpenApi();
