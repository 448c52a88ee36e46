import type { Language } from '@tfm/core/settings';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { device } from '@/platform/device';
import { settingsRecord } from '@/store/settings';

import { alerts } from './alerts';
import { common } from './common';
import { cyclones } from './cyclones';
import { forecast } from './forecast';
import { hazards } from './hazards';
import { map } from './map';
import { news } from './news';
import { places } from './places';
import { sensors } from './sensors';
import { settings } from './settings';
import { share } from './share';
import { town } from './town';

const AREAS = {
  alerts,
  common,
  forecast,
  hazards,
  map,
  news,
  places,
  sensors,
  settings,
  share,
  town,
  cyclones,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };
  }
}

const textIn = (language: Language): Record<string, object> =>
  Object.fromEntries(Object.entries(AREAS).map(([area, text]) => [area, text[language]]));

export const currentLanguage = (): Language => {
  const { language } = settingsRecord.get();
  if (language !== 'device') return language;
  return /^(fil|tl)\b/.test(device.language()) ? 'fil' : 'en';
};

void i18next.use(initReactI18next).init({
  resources: { en: textIn('en'), fil: textIn('fil') },
  lng: currentLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Unless it is given, each key is first tested for being a sentence.
  keySeparator: '.',
  // Text is drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

settingsRecord.subscribe(() => {
  if (i18next.language !== currentLanguage()) void i18next.changeLanguage(currentLanguage());
});

export { i18next };
