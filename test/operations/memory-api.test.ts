import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ServedRoutesService } from '../../backend/src/about/served-routes.service.ts';
import { MemoryApi } from '../memory-api/api.ts';
import { startTestServer } from '../support/server.ts';

const FEATURES = join(import.meta.dirname, '../memory-api');

test('the in-memory API has every route of the server that the app calls for JSON', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const api = new MemoryApi();
  for (const file of readdirSync(FEATURES)) {
    const feature = (await import(join(FEATURES, file))) as { serve?: (api: MemoryApi) => void };
    feature.serve?.(api);
  }

  for (const { method, path } of server.app.get(ServedRoutesService).all()) api.handle({ method, path });

  expect(api.unanswered.sort()).toEqual(['GET /health', 'GET /openapi.json', 'GET /photos/:id']);
});
