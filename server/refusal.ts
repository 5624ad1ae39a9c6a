import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';

/** An answer that the caller brought about. Any other error is a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

export const notSignedIn = (): Refusal =>
  new Refusal(401, 'unauthorized', 'The token is missing, unknown or expired. Sign in again.', {
    'WWW-Authenticate': 'Bearer',
  });

export const describeIssues = (error: z.ZodError): string =>
  error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean).join(': ')).join('; ');
