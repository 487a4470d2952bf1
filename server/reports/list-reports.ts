import { parseArgs } from 'node:util';

import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { stories, storyReports } from '@/drizzle/schema/stories';

import { readDatabaseUrl } from '../config';
import { connectOnce } from '../db/connect';
import { exitWithError } from '../process';
import { storyText } from '../stories/story-views';

/** Oldest first, so that the newest is nearest the prompt. `--text` adds each story's text. */
async function listReports() {
  const { values: flags } = parseArgs({ options: { text: { type: 'boolean' } } });
  const client = await connectOnce(readDatabaseUrl());
  const { createdAt, reason, note, storyId } = storyReports;
  const { language, voice, title } = stories;
  const reports = await drizzle({ client, casing: 'snake_case' })
    .select({
      createdAt,
      reason,
      note,
      storyId,
      language,
      voice,
      title,
      text: flags.text ? storyText : sql<string>`''`,
    })
    .from(storyReports)
    .innerJoin(stories, eq(stories.id, storyId))
    .orderBy(createdAt);
  await client.end();

  for (const report of reports) {
    console.log(`${report.createdAt.toISOString()}  ${report.reason}  story ${report.storyId}`);
    console.log(`  Title: ${report.title} (${report.language}, ${report.voice})`);
    if (report.note) console.log(`  Note: ${report.note}`);
    if (report.text) console.log(`\n${report.text.replace(/^(?=.)/gm, '    ')}`);
    console.log();
  }
  console.log(`Reports: ${reports.length}`);
}

listReports().catch(exitWithError);
