import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {Button} from './Button';
import {Text} from './Text';

type Props = {
  text: string;
  action?: {label: string; onPress: () => void};
  error?: boolean;
};

/** A row within a page that says what is wrong, and offers the remedy. */
export function Notice({text, action, error}: Props) {
  const {colors} = useTheme();
  return (
    <View
      role={error ? 'alert' : 'status'}
      style={[styles.row, {backgroundColor: colors.sunken}]}>
      <Text
        variant="detail"
        tone={error ? 'danger' : 'text'}
        style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: 14,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
});
