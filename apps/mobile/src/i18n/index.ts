import { createInstance } from 'i18next';

import { en } from './en';
import { withShortcut } from './shortcut';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // Text is drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

i18n.t = withShortcut(i18n);

/** For phrases built outside components; components call `useTranslation`. */
export const { t } = i18n;
