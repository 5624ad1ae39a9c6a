import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import * as protocol from '../../../lib/sync/protocol';

const refusal = (status, error) => ({ status, body: { error, message: error.replaceAll('_', ' ') } });
const sizeOf = (value) => Buffer.byteLength(JSON.stringify(value));

function parse(schema, body) {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw refusal(400, 'invalid_request');
  }
}

/** The sync endpoints in memory. Set `delayMs`, or `failWith` to a status such as 500 or 401. */
export class FakeServer {
  delayMs = 0;
  failWith = null;
  pageSize = protocol.MAX_BATCH_CHANGES;
  /** Every call received, as "METHOD /path". */
  calls = [];
  accounts = new Map();
  tokens = new Map();
  failedLogins = new Map();

  /** Takes `{ method, url, authorization, body }` and gives `{ status, body }`. */
  async handle({ method, url, authorization, body }) {
    const { pathname, searchParams } = new URL(url, 'http://fake.test');
    const call = `${method.toUpperCase()} ${pathname}`;
    this.calls.push(call);
    if (this.delayMs) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failWith) return refusal(this.failWith, 'set_to_fail');
    try {
      return this.route(call, searchParams, authorization?.replace('Bearer ', ''), body);
    } catch (thrown) {
      if (thrown.status) return thrown;
      throw thrown;
    }
  }

  route(call, query, token, body) {
    if (call === 'GET /health') return { status: 200, body: {} };
    if (call === 'POST /auth/register') return this.register(parse(protocol.registrationSchema, body));
    if (call === 'POST /auth/login') return this.login(parse(protocol.loginSchema, body));

    const account = this.tokens.get(token);
    if (!account || this.accounts.get(account.email) !== account) return refusal(401, 'unauthorized');
    if (call === 'POST /auth/logout') {
      this.tokens.delete(token);
      return { status: 204 };
    }
    if (call === 'DELETE /account') {
      const { password } = parse(protocol.accountDeletionSchema, body);
      if (password !== account.password) return refusal(403, 'wrong_password');
      this.accounts.delete(account.email);
      return { status: 204 };
    }
    if (call === 'POST /sync/push') return this.push(account, body);
    if (call === 'GET /sync/pull') return this.pull(account, Number(query.get('since')));

    const [, verb, id] = /^(GET|PUT) \/media\/(.+)$/.exec(call) ?? [];
    if (!verb) return refusal(404, 'not_found');
    if (!protocol.mediaIdSchema.safeParse(id).success) return refusal(400, 'invalid_request');
    if (verb === 'GET') {
      return account.media.has(id) ? { status: 200, body: account.media.get(id) } : refusal(404, 'not_found');
    }
    if (body.byteLength > protocol.MAX_MEDIA_BYTES) return refusal(413, 'too_large');
    account.media.set(id, Buffer.from(body));
    return { status: 204 };
  }

  signIn(account, status) {
    const token = randomUUID();
    this.tokens.set(token, account);
    return { status, body: { token } };
  }

  register({ email, password }) {
    if (this.accounts.has(email)) return refusal(409, 'email_taken');
    const account = { email, password, epoch: randomUUID(), clock: 0, records: new Map(), media: new Map() };
    this.accounts.set(email, account);
    return this.signIn(account, 201);
  }

  login({ email, password }) {
    const failures = this.failedLogins.get(email) ?? 0;
    if (failures >= 10) return refusal(429, 'too_many_attempts');
    const account = this.accounts.get(email);
    if (account?.password === password) return this.signIn(account, 200);
    this.failedLogins.set(email, failures + 1);
    return refusal(401, 'wrong_credentials');
  }

  push(account, body) {
    if (Buffer.byteLength(body) > protocol.MAX_BATCH_BYTES) return refusal(413, 'too_large');
    const { changes } = parse(protocol.pushSchema, body);
    if (changes.length > protocol.MAX_BATCH_CHANGES) return refusal(413, 'too_large');
    const results = changes.map((given) => ({
      entity: given?.entity ?? null,
      id: given?.id ?? null,
      updatedAt: given?.updatedAt ?? null,
      ...this.accept(account, given),
    }));
    return { status: 200, body: { results } };
  }

  accept(account, given) {
    const { data: change } = protocol.pushedChangeSchema.safeParse(given);
    if (!change) return { outcome: 'rejected', message: 'not a valid change' };
    const key = `${change.entity}/${change.id}`;
    const current = account.records.get(key)?.change;
    if (JSON.stringify(current) === JSON.stringify(change)) return { outcome: 'stored' };
    if (current && protocol.stampToMillis(current.updatedAt) >= protocol.stampToMillis(change.updatedAt)) {
      return { outcome: 'superseded', current };
    }
    account.clock = Math.max(Date.now(), account.clock + 1);
    // A map keeps the order of insertion, which is then the order of receipt.
    account.records.delete(key);
    account.records.set(key, { change, receipt: account.clock });
    return { outcome: 'stored' };
  }

  pull(account, since) {
    if (!Number.isSafeInteger(since) || since < 0) return refusal(400, 'invalid_request');
    const waiting = [...account.records.values()].filter(({ receipt }) => receipt > since);
    let bytes = 0;
    const page = waiting
      .slice(0, this.pageSize)
      .filter(({ change }) => (bytes += sizeOf(change) + 1) <= protocol.MAX_CHANGE_BYTES + 1);
    const body = {
      changes: page.map(({ change }) => change),
      until: page.at(-1)?.receipt ?? since,
      more: waiting.length > page.length,
      epoch: account.epoch,
    };
    return { status: 200, body };
  }

  /** Serves the fake over HTTP on loopback. */
  async listen() {
    const server = createServer(async (request, response) => {
      const { method, url, headers } = request;
      const { authorization } = headers;
      const { status, body } = await this.handle({ method, url, authorization, body: await buffer(request) });
      const isFile = Buffer.isBuffer(body);
      response.writeHead(status, isFile ? { 'Content-Disposition': 'attachment' } : {});
      response.end(isFile ? body : JSON.stringify(body));
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const stop = async () => server.close().closeAllConnections();
    return { url: `http://127.0.0.1:${server.address().port}`, stop };
  }
}
