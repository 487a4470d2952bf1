import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { downloadFile } from 'ipull';

import { describeError } from './process/protocol';
import type { Settings } from './settings';

const HUB_PREFIX = 'hf:';

type Store = Pick<Settings, 'modelsDir' | 'hub'>;

/** `name` is owner/repository/file. The hub is asked only for a file that is not in the folder yet. */
export async function hubFile({ modelsDir, hub }: Store, name: string, setting: string): Promise<string> {
  const savePath = join(modelsDir, name);
  if (existsSync(savePath)) return savePath;

  const [owner, repository, ...file] = name.split('/');
  try {
    await mkdir(dirname(savePath), { recursive: true });
    const transfer = await downloadFile({
      url: `${hub.url}/${owner}/${repository}/resolve/main/${file.join('/')}`,
      headers: hub.token ? { authorization: `Bearer ${hub.token}` } : {},
      savePath,
      cliProgress: true,
      retry: { retries: 3 },
    });
    await transfer.download();
  } catch (error) {
    // The downloader's error holds the request's headers, so only its status goes further.
    const reason =
      error instanceof Error && 'statusCode' in error
        ? `HTTP ${String(error.statusCode)}`
        : describeError(error);
    throw new Error(
      `The model file ${name} could not be downloaded (${reason}). ` +
        `Put it at ${savePath}, or choose another model with ${setting}: see docs/storyteller.md.`,
    );
  }
  return savePath;
}

/** `source` is hf:owner/repository/file.gguf, or the path of a GGUF file. */
export async function writerFile(store: Store, source: string): Promise<string> {
  if (source.startsWith(HUB_PREFIX))
    return hubFile(store, source.slice(HUB_PREFIX.length), 'STORYTELLER_WRITER');

  const path = resolve(store.modelsDir, source);
  if (!existsSync(path))
    throw new Error(`The writer's model ${path} does not exist. Check STORYTELLER_WRITER.`);
  return path;
}
