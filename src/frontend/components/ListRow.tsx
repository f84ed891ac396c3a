import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {MARGIN} from '../lib/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  /** A line between the title and the subtitle, such as another name. */
  note?: string;
  subtitle?: string;
  muted?: boolean;
  onPress?: () => void;
  testID?: string;
  children?: ReactNode;
};

/** The children sit to the right, and drop below when the text needs the room. */
export function ListRow({
  title,
  note,
  subtitle,
  muted,
  onPress,
  testID,
  children,
}: Props) {
  const {colors, textScale} = useTheme();
  const Row = onPress ? Touchable : View;
  return (
    <Row
      onPress={onPress}
      testID={testID}
      style={[styles.row, {borderColor: colors.border}]}>
      <View style={[styles.texts, {flexBasis: 150 * textScale}]}>
        <Text tone={muted ? 'muted' : 'text'}>{title}</Text>
        {[note, subtitle].map(
          (line, index) =>
            line !== undefined && (
              <Text key={index} variant="detail" tone="muted">
                {line}
              </Text>
            ),
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: 12,
    rowGap: 4,
    marginHorizontal: MARGIN,
    paddingVertical: 11,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
