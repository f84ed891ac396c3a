import {StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {FLOATING_SHADOW, TARGET, type Colors} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  tone?: keyof Colors;
  floating?: boolean;
};

export function IconButton({
  icon,
  label,
  tone,
  floating,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.round,
        floating && [
          styles.floating,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ],
        style,
      ]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
  },
  floating: {boxShadow: FLOATING_SHADOW, borderWidth: StyleSheet.hairlineWidth},
});
