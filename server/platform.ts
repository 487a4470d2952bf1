import type { Storyteller } from '@shared/storyteller';

import type { Config } from './config';
import type { Database } from './db/database';
import type { Logger } from './logger';

/** What the server hands to the story features. */
export interface Platform {
  config: Pick<Config, 'databaseUrl' | 'storyWorkers'>;
  db: Database;
  log: Logger;
  storyteller: Storyteller;
  /** A separate pool, for work that must not starve requests. The server closes it. */
  openPool(connections: number): Database;
}
