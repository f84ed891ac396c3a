import {createContext, use, useEffect, useMemo, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {MAX_TEXT_SCALE, PALETTES} from '../lib/theme';
import {DARK_IS_FORCED, matchBrowserChrome} from '../platform/browserChrome';
import {useSystemTextScale} from '../platform/systemTextScale';
import {useSettings} from '../stores/settings';

const ThemeContext = createContext({
  colors: PALETTES.light,
  dark: false,
  textScale: 1,
});

export function useTheme() {
  return use(ThemeContext);
}

export function ThemeProvider({children}: {children: ReactNode}) {
  const choice = useSettings(settings => settings.theme);
  const chosenScale = useSettings(settings => settings.textScale);
  const systemScheme = useColorScheme();
  const systemScale = useSystemTextScale();

  const dark =
    DARK_IS_FORCED || (choice === 'system' ? systemScheme : choice) === 'dark';
  const textScale = Math.min(
    MAX_TEXT_SCALE,
    Math.max(systemScale, chosenScale),
  );
  const theme = useMemo(
    () => ({colors: dark ? PALETTES.dark : PALETTES.light, dark, textScale}),
    [dark, textScale],
  );
  const {background} = theme.colors;
  useEffect(() => matchBrowserChrome(dark, background), [dark, background]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
