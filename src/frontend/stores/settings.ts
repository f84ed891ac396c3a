import {getLocales} from 'expo-localization';
import type {IntlShape} from 'react-intl';
import * as v from 'valibot';
import {LANGUAGES, type Language} from '../../core/wire/device';
import {MAX_TEXT_SCALE} from '../lib/theme';
import {chooseLanguage, intlFor} from '../wording/intl';
import {createStoredState, orTellUnsaved} from './createStoredState';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export const useSettings = createStoredState(
  {key: 'settings', migrations: []},
  {
    theme: v.fallback(v.picklist(THEME_CHOICES), 'system'),
    language: v.fallback(v.picklist(LANGUAGE_CHOICES), 'system'),
    textScale: v.fallback(
      v.pipe(v.number(), v.minValue(1), v.maxValue(MAX_TEXT_SCALE)),
      1,
    ),
    askedForLocation: v.fallback(v.boolean(), false),
    locationBannerDismissed: v.fallback(v.boolean(), false),
  },
);

export const settingsActions = {
  change: (changes: Partial<ReturnType<typeof useSettings.getState>>) =>
    orTellUnsaved(() => useSettings.setState(changes)),
  note: useSettings.note,
  // The system still remembers the permission, so it is not asked for again.
  clear: () =>
    useSettings.setState(({askedForLocation}) => ({
      ...useSettings.getInitialState(),
      askedForLocation,
    })),
};

export function currentLanguage(): Language {
  return chooseLanguage(useSettings.getState().language, getLocales());
}

/** For code that runs outside React: widgets and notifications. */
export function currentIntl(): IntlShape {
  return intlFor(currentLanguage());
}
