import { concurrently } from 'concurrently';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { buildPythonCommand, type Command, type Environment, ScriptError } from './processes';

/** The Celery worker can hang on shutdown when Redis does not respond. */
const KILL_TIMEOUT_MS = 5_000;

export function buildApiCommand(flaskArgs: string[], env: Environment): Command {
  return buildPythonCommand('flask', ['--app', 'dev.app:app', 'run', ...flaskArgs], env);
}

export function buildWorkerCommand(celeryArgs: string[], env: Environment): Command {
  const workerArgs = ['--pool', 'threads', '--concurrency', '4', '--without-gossip', '--without-mingle'];
  return buildPythonCommand(
    'celery',
    ['--quiet', '--app', 'dev.app:celery_app', 'worker', ...workerArgs, ...celeryArgs],
    env,
  );
}

export async function assertPortAvailable(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, '0.0.0.0');
  try {
    await once(server, 'listening');
  } catch {
    throw new ScriptError(`Port ${port} is in use. Stop the process that listens on it, or set ${variableName}.`);
  }
  await once(server.close(), 'close');
}

/** Runs long-lived commands with prefixed output. A signal, or the exit of one of them, stops them all. */
export async function runServices(commandsByName: Record<string, Command>): Promise<void> {
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => (isInterrupted = true));
  }

  const { result } = concurrently(
    Object.entries(commandsByName).map(([name, { file, args, cwd, env }]) => ({
      name,
      cwd,
      env: { PYTHONUNBUFFERED: '1', ...env },
      command: ['exec', ...[file, ...args].map(quoteShellArgument)].join(' '),
    })),
    { killOthersOn: ['failure', 'success'], killTimeout: KILL_TIMEOUT_MS, prefixColors: ['auto'], padPrefix: true },
  );
  await Promise.allSettled([result]);
  if (!isInterrupted) {
    throw new ScriptError('A service exited unexpectedly; its output is above.');
  }
}

function quoteShellArgument(argument: string): string {
  return /^[\w./:=-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", `'\\''`)}'`;
}
