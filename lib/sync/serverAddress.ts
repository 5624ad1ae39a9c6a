import { RuleError } from '@/lib/domain/ruleError';
import { t } from '@/lib/i18n';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const HAS_SCHEME = /^[a-z]+:\/\//i;

function parseUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new RuleError(t('sync.problems.badAddress'));
  }
}

/** Gives one spelling for a server however it was typed, and refuses one that a password is not safe with. */
export function readServerAddress(typed: string): string {
  const text = typed.trim();
  if (!text) throw new RuleError(t('sync.problems.addressRequired'));
  const url = parseUrl(HAS_SCHEME.test(text) ? text : `https://${text}`);
  const isLoopback = LOOPBACK.test(url.hostname);
  if (url.protocol === 'http:' && !isLoopback) throw new RuleError(t('sync.problems.plainHttp'));
  if (!/^https?:$/.test(url.protocol) || url.username || /[\s%]/.test(url.hostname)) {
    throw new RuleError(t('sync.problems.badAddress'));
  }
  const scheme = isLoopback && !HAS_SCHEME.test(text) ? 'http:' : url.protocol;
  return `${scheme}//${url.host}${url.pathname.replace(/\/+$/, '')}`;
}
