import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** E2E_PORT also names the database and the Redis namespace, so runs with different ports share nothing. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const DATABASE_NAME = `ciranda_e2e_${API_PORT}`;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
/** Collects the logs of the API and the worker, and what the app gives to its crash reporter. */
export const LOG_FILE = join(tmpdir(), `ciranda-e2e-${API_PORT}.log`);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
