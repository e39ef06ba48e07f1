import { readFile } from 'node:fs/promises';

import { exportOpenApiDocument, runTypeGenerator } from './lib/api-schema';
import { OPENAPI_PATH } from './lib/paths';
import { buildPythonCommand, runCommand, runScript, ScriptError } from './lib/processes';

runScript(async () => {
  if ((await exportOpenApiDocument()) !== (await readFile(OPENAPI_PATH, 'utf8'))) {
    throw new ScriptError('apps/server/openapi.json is stale. Run: npm run generate:api');
  }
  await runTypeGenerator(['--check']);
  await runCommand(buildPythonCommand('dev.check_migrations'));
});
