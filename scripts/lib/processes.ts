import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export type Environment = Record<string, string>;

export type Command = { file: string; args: string[]; cwd?: string; env?: Environment };

/** An expected failure: `runScript` prints its message without a stack trace. */
export class ScriptError extends Error {}

/** The command printed its own diagnostics before it failed. */
class CommandError extends ScriptError {}

/** Without these the Expo CLI needs internet access to start. */
const EXPO_ENVIRONMENT: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function buildPythonCommand(moduleName: string, args: string[] = [], env: Environment = {}): Command {
  if (!existsSync(PYTHON_PATH)) {
    throw new ScriptError(
      "The server's packages are not installed. Run: " +
        'python3 -m venv apps/server/.venv && apps/server/.venv/bin/pip install -r apps/server/requirements-dev.txt',
    );
  }
  return { file: PYTHON_PATH, args: ['-m', moduleName, ...args], cwd: SERVER_DIRECTORY, env };
}

export function buildExpoCommand(projectDirectory: string, args: string[], env: Environment = {}): Command {
  return { file: 'expo', args, cwd: projectDirectory, env: { ...EXPO_ENVIRONMENT, ...env } };
}

export async function runCommand(command: Command): Promise<void> {
  await executeCommand(command, 'inherit');
}

export function readCommandOutput(command: Command): Promise<string> {
  return executeCommand(command, 'pipe');
}

async function executeCommand(command: Command, stdout: 'inherit' | 'pipe'): Promise<string> {
  const { file, args, cwd = ROOT_DIRECTORY, env } = command;
  const child = spawn(file, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', stdout, 'inherit'] });
  const [output, [exitCode]] = await Promise.all([child.stdout ? text(child.stdout) : '', once(child, 'close')]);
  if (exitCode !== 0) {
    throw new CommandError(`"${file} ${args.join(' ')}" exited with code ${exitCode}`);
  }
  return output;
}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    if (!(error instanceof CommandError)) {
      console.error(error instanceof ScriptError ? error.message : error);
    }
    process.exit(1);
  });
}
