import { createInstance, type i18n } from 'i18next';
import { english } from './english';
import { german } from './german';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** `locale` is a BCP 47 tag. Every language but German gets the English text. */
export function createI18n(locale: string): i18n {
  const instance = createInstance({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: english }, de: { translation: german } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  return instance;
}
