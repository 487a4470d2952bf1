import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const repository = path.resolve(__dirname, '../../..');

export const webBuildFolder = path.resolve(repository, process.env.WEB_BUILD ?? 'dev/dist/web');

/** Exports the dev root for the browser. REUSE_WEB_BUILD=1 keeps an existing one while only tests change. */
export default function buildForBrowser() {
  if (process.env.REUSE_WEB_BUILD && existsSync(path.join(webBuildFolder, 'index.html'))) return;
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', webBuildFolder],
    {
      cwd: path.join(repository, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    },
  );
}
