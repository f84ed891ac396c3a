import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {TARGET} from '../lib/theme';
import {TEXT_VARIANTS} from './Text';

export function TextField({label, ...props}: TextInputProps & {label: string}) {
  const {colors, textScale} = useTheme();
  const {font, size} = TEXT_VARIANTS.body;
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      {...props}
      style={[
        styles.field,
        {
          backgroundColor: colors.sunken,
          color: colors.text,
          fontFamily: font,
          fontSize: size * textScale,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TARGET,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: TARGET / 2,
  },
});
