import { createInstance, type i18n as I18n } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, de: { translation: de } };

/** Picks the first supported language of `languageTags`, or else English. */
export function createI18n(languageTags: readonly string[]): I18n {
  const language = languageTags
    .map(tag => tag.replace(/-.*/, ''))
    .find(code => code in RESOURCES);
  const i18n = createInstance();
  void i18n.init({
    lng: language ?? 'en',
    resources: RESOURCES,
    initAsync: false,
    // Values are rendered as text nodes, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
