import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
export const MOBILE_DEV_DIRECTORY = join(MOBILE_DIRECTORY, 'dev');

export const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');
export const OPENAPI_PATH = join(SERVER_DIRECTORY, 'openapi.json');
export const API_TYPES_PATH = join(MOBILE_DIRECTORY, 'src/shared/api/schema.generated.ts');
