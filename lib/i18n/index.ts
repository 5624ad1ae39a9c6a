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

/** For code outside React. Components call `useTranslation`. */
export const t = i18n.t;
