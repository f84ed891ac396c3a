import {Text as NativeText, type TextProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {MAX_TEXT_SCALE, type Colors} from '../lib/theme';
import {FONTS, fontStyle} from '../platform/fonts';

export const TEXT_VARIANTS = {
  headline: {size: 22, line: 28, font: FONTS.bold},
  heading: {size: 17, line: 22, font: FONTS.bold},
  body: {size: 16, line: 22, font: FONTS.regular},
  label: {size: 15, line: 20, font: FONTS.bold},
  detail: {size: 14, line: 19, font: FONTS.regular},
  tag: {size: 13, line: 18, font: FONTS.bold},
  caption: {size: 12, line: 16, font: FONTS.regular},
};

type Props = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: keyof Colors;
  /** For text in a slot that cannot grow, such as a fifth of the tab bar. */
  maxScale?: number;
};

export function Text({
  variant = 'body',
  tone = 'text',
  maxScale = MAX_TEXT_SCALE,
  style,
  ...props
}: Props) {
  const {colors, textScale} = useTheme();
  const {size, line, font} = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale);
  return (
    <NativeText
      // The theme's scale already holds the system's.
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        {
          color: colors[tone],
          ...fontStyle(font),
          fontSize: size * scale,
          lineHeight: line * scale,
        },
        style,
      ]}
    />
  );
}

export function Heading({level = 2, ...props}: Props & {level?: 1 | 2}) {
  return (
    <Text
      role="heading"
      variant={level === 1 ? 'headline' : 'heading'}
      {...{'aria-level': level}}
      {...props}
    />
  );
}
