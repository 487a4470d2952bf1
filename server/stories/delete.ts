import { stories } from '@/drizzle/schema/stories';

import { lockOwnAccount, refundStory } from '../credits/ledger';
import type { Platform } from '../platform';
import { hasEnded } from './events';
import { announce } from './notices';
import { isOwnStory, noSuchStory } from './ownership';

/** An unfinished story is cancelled, and refunded only if none of it can have been read. */
export async function deleteStory(platform: Platform, accountId: string, id: string): Promise<void> {
  await platform.db.transaction(async (tx) => {
    const account = await lockOwnAccount(tx, accountId);
    const [story] = await tx
      .delete(stories)
      .where(isOwnStory(accountId, id))
      .returning({ status: stories.status, paragraphCount: stories.paragraphCount });
    if (!story) throw noSuchStory();
    if (!hasEnded(story) && story.paragraphCount === 0) await refundStory(account, id);
  });
  await announce(platform, id);
}
