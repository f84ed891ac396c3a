import {useState} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import {TARGET} from '../lib/theme';
import type {PickerFieldProps} from './PickerField.types';
import {TEXT_VARIANTS} from './Text';

export function PickerField({
  label,
  mode,
  value,
  onChange,
  onClear,
}: PickerFieldProps) {
  const {colors, dark, textScale} = useTheme();
  // A half-typed field reads as empty; it must not be overwritten.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={halfTyped ? '' : value}
      onChange={({target}) => {
        setHalfTyped(target.value === '');
        if (target.value) onChange(target.value);
        else onClear?.();
      }}
      onBlur={() => setHalfTyped(false)}
      style={{
        boxSizing: 'border-box',
        minHeight: TARGET,
        maxWidth: '100%',
        padding: '0 16px',
        border: 0,
        borderRadius: TARGET / 2,
        background: colors.sunken,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: TEXT_VARIANTS.body.font,
        fontSize: TEXT_VARIANTS.body.size * textScale,
      }}
    />
  );
}
