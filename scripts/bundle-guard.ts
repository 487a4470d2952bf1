import path from 'node:path';

const STAND_IN_FOLDERS = new Set(['dev', 'test']);

/** Takes a bundle's source files, as absolute paths or relative to the repository. */
export function assertShipsNoStandIn(sources: readonly string[]): void {
  const standIns = sources.filter((source) => {
    const [topFolder = ''] = path.relative('.', source).split(path.sep);
    return STAND_IN_FOLDERS.has(topFolder);
  });
  if (standIns.length > 0) {
    throw new Error(`A production bundle holds development or test code:\n${standIns.join('\n')}`);
  }
}
