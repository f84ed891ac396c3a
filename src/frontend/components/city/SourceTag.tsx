import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {sourceText} from '../../../core/wording/levelWords';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {Text} from '../Text';

/** Marks a page whose values are not live. */
export function SourceTag({values}: {values?: 'crowds' | 'other'}) {
  const text = sourceText(useIntl(), useCity().source, values);
  const {colors} = useTheme();
  if (!text) return null;
  return (
    <Text
      variant="caption"
      tone="muted"
      style={[styles.tag, {borderColor: colors.outline}]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
  },
});
