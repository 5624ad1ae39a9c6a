import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { OWN_SERVER_META } from '../../lib/sync/protocol';
import { Refusal } from '../refusal';
import { digest } from '../secrets';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]*$/;
const INLINE_SCRIPT = /<script(?![^>]*\ssrc=)[^>]*>([^]*?)<\/script>/g;

function contentPolicy(html: string): string {
  const inlineScripts = [...html.matchAll(INLINE_SCRIPT)].map(([, code = '']) => `'sha256-${digest(code)}'`);
  return [
    "default-src 'self' blob: data:",
    ["script-src 'self' blob: 'wasm-unsafe-eval'", ...inlineScripts].join(' '),
    "style-src 'self' 'unsafe-inline'",
    // The user may enter any sync server.
    'connect-src * blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'self'",
  ].join('; ');
}

/** Serves the built web app: its files, and its one page for every route. */
export function webApp(root: string): Hono {
  const routes = new Hono();
  const findFile = serveStatic({ root });

  async function page(c: Context): Promise<Response> {
    const html = await readFile(path.join(root, 'index.html'), 'utf8').catch(() => {
      throw new Refusal(404, 'not_built', 'The web app is not built. Run "npm run build".');
    });
    // Tells the app that this origin syncs, which it may not find out by a request while sync is off.
    return c.html(html.replace('</head>', `<meta name="${OWN_SERVER_META}"></head>`), 200, {
      'Cache-Control': 'no-cache',
      'Content-Security-Policy': contentPolicy(html),
    });
  }

  routes.on('GET', ['/', '/index.html'], page);
  routes.get('*', async (c, next) => {
    const file = await findFile(c, async () => {});
    if (file) {
      const isHashed = HASHED_NAME.test(c.req.path);
      file.headers.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      return file;
    }
    const isRoute = c.req.header('Accept')?.includes('text/html') || !path.extname(c.req.path);
    return isRoute ? page(c) : next();
  });

  return routes;
}
