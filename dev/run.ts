import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { exitWithError, stopOnSignal } from '@/server/process';

import { startDevServer } from './server/dev-server';
import { devLogin } from './server/seed';

const MODELS_PLUG_IN = 'storyteller/dist/index.js';
/** No calls to Expo's servers, and no download of its desktop debugger. */
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
/** Bridges and tunnels have addresses too, but no phone can reach them. */
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tap|wg)/i;

function networkAddress(): string {
  const reachable = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return reachable?.address ?? 'localhost';
}

async function main() {
  const { values: flags } = parseArgs({
    options: { models: { type: 'boolean' }, 'app-port': { type: 'string', default: '8081' } },
  });
  const server = await startDevServer(flags.models ? MODELS_PLUG_IN : undefined);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${networkAddress()}:${server.port}`;

  console.log(`
Layluna is running.

  App        http://localhost:${flags['app-port']}
  API        ${apiUrl}
  Dev login  ${devLogin.email}
  Password   ${devLogin.password}

${
  server.plugIn
    ? `Stories come from ${server.plugIn}.`
    : 'Stories come from the sample storyteller. For new stories and a natural voice, run: npm run dev:models'
}
`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', flags['app-port']],
    {
      stdio: 'inherit',
      env: { ...QUIET_EXPO, ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  // Expo reads the keyboard, so Ctrl+C may reach it alone. The server stops when it does.
  const stopped = once(expo, 'exit').then(server.stop);
  stopOnSignal(() => {
    expo.kill();
    return stopped;
  });
  await stopped;
  process.exit(expo.exitCode);
}

main().catch(exitWithError);
