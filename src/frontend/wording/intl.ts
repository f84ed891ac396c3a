import {createIntl, createIntlCache, type IntlShape} from 'react-intl';
import korean from '../../../messages/ko.json';
import {LANGUAGES, type Language} from '../../core/wire/device';

const cache = createIntlCache();

// English is each message's default, so it needs no catalog.
const INTL: Record<Language, IntlShape> = {
  en: createIntl({locale: 'en', defaultLocale: 'en'}, cache),
  ko: createIntl({locale: 'ko', defaultLocale: 'en', messages: korean}, cache),
};

export function chooseLanguage(
  choice: Language | 'system',
  phoneLocales: {languageCode: string | null}[],
): Language {
  if (choice !== 'system') return choice;
  const spoken = phoneLocales.flatMap(({languageCode}) =>
    LANGUAGES.filter(language => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

export function intlFor(language: Language): IntlShape {
  return INTL[language];
}
