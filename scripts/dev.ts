import { networkInterfaces } from 'node:os';

import { MOBILE_DEV_DIRECTORY } from './lib/paths';
import { buildExpoCommand, buildPythonCommand, runCommand, runScript } from './lib/processes';
import { assertPortAvailable, buildApiCommand, buildWorkerCommand, runServices } from './lib/services';

const API_PORT = process.env.API_PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function printAddresses(lanAddress: string): void {
  console.log(`
  App preview   http://localhost:${EXPO_PORT}
  Console       http://localhost:${API_PORT}/console
  Simulator     http://localhost:${API_PORT}/simulator
  On a phone    open http://${lanAddress}:${EXPO_PORT} in the development client
  Test logins   in the simulator, and in apps/server/dev/README.md

  Ctrl-C stops everything.
`);
}

runScript(async () => {
  const lanAddress = findLanAddress();
  const serverEnvironment = { PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${lanAddress}:${API_PORT}` };

  await assertPortAvailable(Number(API_PORT), 'API_PORT');
  await assertPortAvailable(Number(EXPO_PORT), 'EXPO_PORT');
  await runCommand(buildPythonCommand('dev.prerequisites'));
  await runCommand(buildPythonCommand('dev.database'));
  await runCommand(buildPythonCommand('dev.seed', [], serverEnvironment));

  printAddresses(lanAddress);
  await runServices({
    api: buildApiCommand(['--host', '0.0.0.0', '--port', API_PORT, '--reload'], serverEnvironment),
    worker: buildWorkerCommand(['--beat'], serverEnvironment),
    expo: buildExpoCommand(MOBILE_DEV_DIRECTORY, ['start', '--dev-client', '--port', EXPO_PORT], {
      EXPO_PUBLIC_API_PORT: API_PORT,
    }),
  });
});
