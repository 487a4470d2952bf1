import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getStoryAudio } from '@/lib/api/audio';
import { storeStorage } from '@/lib/offline/storage';
import { services } from '@/lib/services';

/** About 250 MB. Favourites and queued stories come on top, and are never dropped. */
const PLAYED_STORIES_KEPT = 100;

/** The stories whose whole audio is on the phone, the one used last at the front. */
export const useKeptAudio = create<{ storyIds: string[] }>()(
  persist(() => ({ storyIds: new Array<string>() }), {
    name: 'kept-audio',
    storage: storeStorage('account'),
    skipHydration: true,
  }),
);

export const audioNameOf = (storyId: string) => `story-${storyId}.mp3`;

type Download = (signal: AbortSignal) => Promise<Uint8Array<ArrayBuffer>>;

const underWay = new Map<string, { uri: Promise<string>; cancel: AbortController }>();

async function findOrDownload(name: string, download: Download, signal: AbortSignal): Promise<string> {
  const files = services().audioFiles;
  const kept = await files.uriOf(name);
  if (kept) return kept;
  await files.save(name, await download(signal));
  const saved = await files.uriOf(name);
  if (!saved) throw new Error('The audio could not be kept.');
  return saved;
}

/** Audio plays from a file, because a token in a stream's headers would expire mid-story. */
export function audioFile(name: string, download: Download): Promise<string> {
  const running = underWay.get(name);
  if (running) return running.uri;
  const cancel = new AbortController();
  const uri = findOrDownload(name, download, cancel.signal).finally(() => underWay.delete(name));
  underWay.set(name, { uri, cancel });
  return uri;
}

async function removeFile(name: string): Promise<void> {
  const running = underWay.get(name);
  running?.cancel.abort();
  await Promise.allSettled([running?.uri]);
  await services().audioFiles.remove(name);
}

const keptBesides = (storyId: string) => useKeptAudio.getState().storyIds.filter((id) => id !== storyId);

export async function keepAudio(storyId: string): Promise<string> {
  const uri = await audioFile(audioNameOf(storyId), (signal) => getStoryAudio(storyId, signal));
  useKeptAudio.setState({ storyIds: [storyId, ...keptBesides(storyId)] });
  return uri;
}

export async function dropAudio(storyId: string): Promise<void> {
  await removeFile(audioNameOf(storyId));
  useKeptAudio.setState({ storyIds: keptBesides(storyId) });
}

export async function dropOldestAudio(pinned: Set<string>): Promise<void> {
  const played = useKeptAudio.getState().storyIds.filter((id) => !pinned.has(id));
  await Promise.allSettled(played.slice(PLAYED_STORIES_KEPT).map(dropAudio));
}

/** A download must not land after a sign-out has emptied the folder. */
export async function abandonAudio(): Promise<void> {
  await Promise.allSettled([...underWay.keys()].map(removeFile));
  useKeptAudio.setState({ storyIds: [] });
}

/** At launch, the list and the folder are made to agree. Previews go, since the voices may have changed. */
export async function restoreAudio(): Promise<void> {
  const [names] = await Promise.all([services().audioFiles.list(), useKeptAudio.persist.rehydrate()]);
  const storyIds = useKeptAudio.getState().storyIds.filter((id) => names.includes(audioNameOf(id)));
  useKeptAudio.setState({ storyIds });
  const wanted = new Set(storyIds.map(audioNameOf));
  await Promise.allSettled(names.filter((name) => !wanted.has(name)).map(removeFile));
}
