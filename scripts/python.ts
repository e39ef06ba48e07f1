import { buildPythonCommand, runCommand, runScript } from './lib/processes';

/** Runs a Python module in the server's virtual environment: `tsx scripts/python.ts MODULE [ARGUMENT…]`. */
runScript(() => {
  const [moduleName = '', ...args] = process.argv.slice(2);
  return runCommand(buildPythonCommand(moduleName, args));
});
