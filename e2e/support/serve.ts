import { writeFile } from 'node:fs/promises';

import {
  buildPythonCommand,
  type Environment,
  readCommandOutput,
  runCommand,
  runScript,
} from '../../scripts/lib/processes';
import { assertPortAvailable, buildApiCommand, buildWorkerCommand, runServices } from '../../scripts/lib/services';
import { API_PORT, API_URL, DATABASE_NAME, LOG_FILE, PREVIEW_PORT } from './environment';
import { exportPreview, PREVIEW_DIRECTORY } from './preview-export';

async function prepareServer(): Promise<Environment> {
  await writeFile(LOG_FILE, '');
  const databaseUrl = await readCommandOutput(buildPythonCommand('dev.scratch_database', ['create', DATABASE_NAME]));
  const environment = {
    DATABASE_URL: databaseUrl.trim(),
    DATABASE_POOL_SIZE: '3',
    // A new namespace leaves behind the tasks and rate-limit counts of earlier runs.
    REDIS_NAMESPACE: `${DATABASE_NAME}_${Date.now()}`,
    PUBLIC_URL: API_URL,
    BCRYPT_ROUNDS: '4',
    LOG_FILE,
    // Every test signs in from the same address.
    CODE_HOURLY_LIMIT_PER_IP: '1000',
  };
  await runCommand(buildPythonCommand('dev.prerequisites', [], environment));
  if (process.argv.includes('--seed')) {
    await runCommand(buildPythonCommand('dev.seed', [], environment));
  }
  return environment;
}

/** Serves the API, a worker and the browser preview until it is terminated. Tests run periodic tasks themselves. */
runScript(async () => {
  await assertPortAvailable(PREVIEW_PORT, 'E2E_PORT');
  const [environment] = await Promise.all([prepareServer(), exportPreview()]);
  const previewArgs = ['--single', '--quiet', '--host', '127.0.0.1', '--port', String(PREVIEW_PORT)];
  try {
    await runServices({
      preview: { file: 'sirv', args: [PREVIEW_DIRECTORY, ...previewArgs] },
      worker: buildWorkerCommand([], environment),
      api: buildApiCommand(['--port', String(API_PORT)], environment),
    });
  } finally {
    await runCommand(buildPythonCommand('dev.scratch_database', ['drop', DATABASE_NAME]));
  }
});
