import { API_TYPES_PATH, OPENAPI_PATH } from './paths';
import { buildPythonCommand, readCommandOutput, runCommand } from './processes';

const TYPE_GENERATOR_ARGS = [OPENAPI_PATH, '--default-non-nullable', 'false', '--output', API_TYPES_PATH];

export function exportOpenApiDocument(): Promise<string> {
  return readCommandOutput(buildPythonCommand('ciranda.api.openapi_export'));
}

export function runTypeGenerator(extraArgs: string[] = []): Promise<void> {
  return runCommand({ file: 'openapi-typescript', args: [...TYPE_GENERATOR_ARGS, ...extraArgs] });
}
