import { writeFile } from 'node:fs/promises';

import { exportOpenApiDocument, runTypeGenerator } from './lib/api-schema';
import { OPENAPI_PATH } from './lib/paths';
import { runScript } from './lib/processes';

runScript(async () => {
  await writeFile(OPENAPI_PATH, await exportOpenApiDocument());
  await runTypeGenerator();
});
