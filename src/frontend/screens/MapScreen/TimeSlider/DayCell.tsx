import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable, type TouchableProps} from '../../../components/Touchable';
import {useTheme} from '../../../contexts/ThemeContext';
import {TARGET} from '../../../lib/theme';

type Props = TouchableProps & {
  name: string;
  above?: string;
  below?: string;
  filled: boolean;
  /** It opens more choices. */
  opens?: boolean;
};

/** Its size never changes, so its text grows only as far as it fits. */
export function DayCell({
  name,
  above,
  below,
  filled,
  opens,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  const small = (text: string | undefined) =>
    text && (
      <Text
        variant="caption"
        tone={filled ? 'onAccent' : 'muted'}
        maxScale={1}
        style={styles.small}>
        {text}
      </Text>
    );
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.cell,
          {backgroundColor: filled ? colors.accent : colors.sunken},
        ]}>
        {small(above)}
        <Text
          variant={above || opens ? 'tag' : 'label'}
          tone={filled ? 'onAccent' : 'text'}
          maxScale={above || opens ? 1.05 : 1.2}
          style={styles.name}>
          {name}
        </Text>
        {small(below)}
        {opens && <Icon name="chevron-down" tone="onAccent" size={12} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {height: TARGET, paddingHorizontal: 2, paddingVertical: 4},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  small: {lineHeight: 14},
  name: {lineHeight: 20},
});
