import { createInstance } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React and the report templates escape text themselves; `{{…}}` typed by a user is never expanded.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

const MOST_REMEMBERED = 5_000;
const remembered = new Map<string, string>();
i18n.on('languageChanged', () => remembered.clear());

const translate = i18n.t as (key: unknown, options?: object) => string;

/** i18next's `t`, with its answers remembered: looking a key up again costs more than drawing its text. */
export const t = ((key: string | string[], options?: object): string => {
  const call = options ? `${key}${JSON.stringify(options)}` : String(key);
  let text = remembered.get(call);
  if (text === undefined) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    text = translate(key, options);
    remembered.set(call, text);
  }
  return text;
}) as typeof i18n.t;
