import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { startTestServer } from '@/test/support/server';

import { describeApi } from './openapi';

const filepath = 'docs/openapi.json';

// The routes come from a running server, so the document lists exactly what is served.
const server = await startTestServer();
await server.stop();

const json = JSON.stringify(describeApi(server.routes));
await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
console.log(`Wrote ${server.routes.length} routes to ${filepath}.`);
