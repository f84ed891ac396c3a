import {useLocales} from 'expo-localization';
import {useEffect, type ReactNode} from 'react';
import {RawIntlProvider} from 'react-intl';
import {Platform} from 'react-native';
import {useSettings} from '../stores/settings';
import {chooseLanguage, intlFor} from '../wording/intl';

export function LanguageProvider({children}: {children: ReactNode}) {
  const choice = useSettings(settings => settings.language);
  const language = chooseLanguage(choice, useLocales());

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <RawIntlProvider value={intlFor(language)}>{children}</RawIntlProvider>
  );
}
