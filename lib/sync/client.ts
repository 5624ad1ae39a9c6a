import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { t } from '@/lib/i18n';
import { Refused, Unreachable } from './failure';
import {
  errorReplySchema,
  pullReplySchema,
  pushReplySchema,
  tokenReplySchema,
  type Credentials,
  type PullReply,
  type PushResult,
} from './protocol';

const TIMEOUT_MS = 20_000;

export interface ClientOptions {
  server: string;
  signal: AbortSignal;
  session?: { token: string; onUnauthorized: () => Promise<void> };
  /** Takes the place of the network. */
  adapter?: AxiosAdapter;
}

function read<Reply>(schema: z.ZodType<Reply>, body: unknown): Reply {
  const reply = schema.safeParse(body);
  if (!reply.success) throw new Error(t('sync.problems.notASyncServer'));
  return reply.data;
}

function refusalOf(status: number, body: unknown): Refused {
  const reply = errorReplySchema.safeParse(body).data;
  return new Refused(status, reply?.error, reply?.message ?? t('sync.problems.httpStatus', { status }));
}

/** The protocol's calls. Each throws `Unreachable` or `Refused` when it does not succeed. */
export class SyncClient {
  constructor(private readonly options: ClientOptions) {}

  async signIn(path: '/auth/login' | '/auth/register', { email, password }: Credentials): Promise<string> {
    const body = await this.send({ method: 'POST', url: path, data: { email, password } });
    return read(tokenReplySchema, body).token;
  }

  async signOut(): Promise<void> {
    await this.send({ method: 'POST', url: '/auth/logout' });
  }

  async deleteAccount(password: string): Promise<void> {
    await this.send({ method: 'DELETE', url: '/account', data: { password } });
  }

  async pull(since: number): Promise<PullReply> {
    return read(pullReplySchema, await this.send({ url: `/sync/pull?since=${since}` }));
  }

  /** Takes each change as JSON text, which is how the database holds it. */
  async push(changes: string[]): Promise<PushResult[]> {
    const body = await this.send({
      method: 'POST',
      url: '/sync/push',
      headers: { 'Content-Type': 'application/json' },
      data: `{"changes":[${changes.join()}]}`,
      transformRequest: [],
    });
    return read(pushReplySchema, body).results;
  }

  async upload(id: string, bytes: Uint8Array): Promise<void> {
    await this.transfer({
      method: 'PUT',
      url: `/media/${id}`,
      headers: { 'Content-Type': 'application/octet-stream' },
      // Given a view, axios would send all of the buffer behind it.
      data: new Uint8Array(bytes).buffer,
    });
  }

  async download(id: string): Promise<Uint8Array> {
    const body = await this.transfer({ url: `/media/${id}`, responseType: 'arraybuffer' });
    return new Uint8Array(body as ArrayBuffer);
  }

  /** A file may take as long as it needs, provided that it keeps moving. */
  private async transfer(request: AxiosRequestConfig): Promise<unknown> {
    const watchdog = new AbortController();
    const giveUp = (): void => watchdog.abort();
    let timer = setTimeout(giveUp, TIMEOUT_MS);
    const onProgress = (): void => {
      clearTimeout(timer);
      if (!watchdog.signal.aborted) timer = setTimeout(giveUp, TIMEOUT_MS);
    };
    this.options.signal.addEventListener('abort', giveUp);
    try {
      return await this.send({
        ...request,
        timeout: 0,
        signal: watchdog.signal,
        onUploadProgress: onProgress,
        onDownloadProgress: onProgress,
      });
    } finally {
      clearTimeout(timer);
      this.options.signal.removeEventListener('abort', giveUp);
    }
  }

  private async send(request: AxiosRequestConfig): Promise<unknown> {
    const { server, signal, session, adapter } = this.options;
    if (signal.aborted) throw new Unreachable();
    const { status, data } = await axios
      .request<unknown>({
        baseURL: server,
        timeout: TIMEOUT_MS,
        signal,
        adapter,
        validateStatus: null,
        ...request,
        headers: { ...request.headers, ...(session && { Authorization: `Bearer ${session.token}` }) },
      })
      .catch(() => Promise.reject(new Unreachable()));
    if (status === 401) await session?.onUnauthorized();
    if (status < 200 || status > 299) throw refusalOf(status, data);
    return data;
  }
}
