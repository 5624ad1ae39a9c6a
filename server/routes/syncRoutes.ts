import { Hono } from 'hono';
import { z } from 'zod';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_CHANGES,
  MAX_MEDIA_BYTES,
  mediaIdSchema,
  pushSchema,
} from '../../lib/sync/protocol';
import type { Account } from '../accounts';
import type { Writer } from '../ledger';
import { loadMedia, saveMedia } from '../media';
import { pullChanges, pushChanges } from '../records';
import { Refusal, tooLarge } from '../refusal';
import { limitBody, readJson, requireAccount, validate, type Services } from './request';

const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });
const mediaPathSchema = z.object({ id: mediaIdSchema });

export function syncRoutes({ database, config }: Services): Hono {
  const routes = new Hono();
  const signedIn = requireAccount(database);
  const writerFor = ({ id }: Account): Writer => ({ database, accountId: id, quotaMb: config.QUOTA_MB });

  routes.post('/sync/push', signedIn, limitBody(MAX_BATCH_BYTES), async (c) => {
    const { changes } = await readJson(c, pushSchema);
    if (changes.length > MAX_BATCH_CHANGES)
      throw tooLarge(`A push takes ${MAX_BATCH_CHANGES} changes at most.`);
    return c.json({ results: await pushChanges(writerFor(c.var.account), changes) });
  });

  routes.get('/sync/pull', signedIn, async (c) => {
    const { since } = validate(pullQuerySchema, c.req.query());
    return c.body(await pullChanges(database, c.var.account, since), 200, {
      'Content-Type': 'application/json',
    });
  });

  routes.put('/media/:id', signedIn, limitBody(MAX_MEDIA_BYTES), async (c) => {
    const { id } = validate(mediaPathSchema, c.req.param());
    await saveMedia(writerFor(c.var.account), id, Buffer.from(await c.req.arrayBuffer()));
    return c.body(null, 204);
  });

  routes.get('/media/:id', signedIn, async (c) => {
    const { id } = validate(mediaPathSchema, c.req.param());
    const bytes = await loadMedia(database, c.var.account.id, id);
    if (!bytes) throw new Refusal(404, 'not_found', 'This account has no such file.');
    // Always a download, so an uploaded page can never run on the app's origin.
    return c.body(bytes, 200, {
      'Content-Type': 'application/octet-stream',
      'Content-Disposition': `attachment; filename="${id}"`,
    });
  });

  return routes;
}
