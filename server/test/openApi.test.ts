import { readFileSync } from 'node:fs';

import {
  generateOpenApiDocument,
  OPEN_API_PATH,
} from './support/openApiDocument';

test('docs/openapi.json is current; `npm run openapi` regenerates it', async () => {
  const committed: unknown = JSON.parse(readFileSync(OPEN_API_PATH, 'utf8'));

  expect(committed).toEqual(await generateOpenApiDocument());
});
