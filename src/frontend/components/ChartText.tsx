import {Text as SvgText, type TextProps} from 'react-native-svg';
import {useTheme} from '../contexts/ThemeContext';
import {FONTS} from '../platform/fonts';

type Props = TextProps & {fontSize: number; strong?: boolean};

export function ChartText({strong, ...props}: Props) {
  const {colors} = useTheme();
  return (
    <SvgText
      textAnchor="middle"
      fill={strong ? colors.text : colors.muted}
      fontFamily={strong ? FONTS.bold : FONTS.regular}
      {...props}
    />
  );
}
