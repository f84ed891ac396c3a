import {ScrollView, StyleSheet} from 'react-native';
import {AwaitingAreas} from '../../components/city/AwaitingAreas';
import {useTheme} from '../../contexts/ThemeContext';
import {FLOATING_SHADOW, MARGIN} from '../../lib/theme';

/** Over the empty map, until a first launch has its areas. */
export function FirstLoad() {
  const {colors} = useTheme();
  return (
    <ScrollView style={[styles.panel, {backgroundColor: colors.surface}]}>
      <AwaitingAreas />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    alignSelf: 'center',
    marginVertical: 'auto',
    marginHorizontal: MARGIN,
    borderRadius: 20,
    boxShadow: FLOATING_SHADOW,
  },
});
