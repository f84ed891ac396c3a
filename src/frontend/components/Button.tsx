import {StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {TARGET} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const KINDS = {
  primary: {ground: 'accent', border: 'accent', tone: 'onAccent'},
  secondary: {ground: 'surface', border: 'border', tone: 'text'},
  muted: {ground: 'sunken', border: 'sunken', tone: 'text'},
  danger: {ground: 'surface', border: 'border', tone: 'danger'},
} as const;

type Props = TouchableProps & {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
};

export function Button({
  label,
  kind = 'primary',
  icon,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  const {ground, border, tone} = KINDS[kind];
  return (
    <Touchable
      {...props}
      style={[
        styles.pill,
        {backgroundColor: colors[ground], borderColor: colors[border]},
        style,
      ]}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 3,
    borderRadius: TARGET / 2,
    borderWidth: 1,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
