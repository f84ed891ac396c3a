import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../lib/theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  text: string;
  action?: {label: string; onPress: () => void};
};

/** An empty or failed state, with what to do next. */
export function PageMessage({icon, text, action}: Props) {
  return (
    <View style={styles.message}>
      <Icon name={icon} tone="muted" size={36} />
      <Text style={styles.text}>{text}</Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: MARGIN,
    paddingVertical: 32,
  },
  text: {textAlign: 'center'},
});
