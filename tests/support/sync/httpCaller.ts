import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a test password';

export const newEmail = () => `${randomUUID()}@example.test`;

export const change = (id, updatedAt, payload = { text: id }, entity = 'task') => ({
  entity,
  id,
  updatedAt,
  deleted: false,
  payload,
});

/** Speaks the protocol by plain HTTP, with none of the app's code. */
export function caller(url, token?) {
  async function send(method, path, body?) {
    const isRaw = body === undefined || typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      get json() {
        return JSON.parse(bytes.toString());
      },
    };
  }

  const pull = async (since = 0) => (await send('GET', `/sync/pull?since=${since}`)).json;

  return {
    token,
    send,
    pull,
    push: async (...changes) => (await send('POST', '/sync/push', { changes })).json.results,
    async pullPages(since = 0) {
      const pages = [await pull(since)];
      while (pages.at(-1).more) pages.push(await pull(pages.at(-1).until));
      return pages;
    },
  };
}

export async function register(url, email = newEmail()) {
  const { json } = await caller(url).send('POST', '/auth/register', { email, password: PASSWORD });
  return { ...caller(url, json.token), email };
}
