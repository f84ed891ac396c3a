import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {HaloText} from '../../components/map/labels/HaloText';
import {useTheme} from '../../contexts/ThemeContext';
import {FONTS} from '../../platform/fonts';
import {distanceText} from '../../wording/distanceWords';

export const SCALE_BAR_SIZE = {width: 76, height: 24};
const ROUND_METRES = [10_000, 5000, 2000, 1000, 500, 200];
const SHORTEST_METRES = 100;

export function ScaleBar({metresPerDp}: {metresPerDp: number}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const metres =
    ROUND_METRES.find(each => each / metresPerDp <= SCALE_BAR_SIZE.width) ??
    SHORTEST_METRES;
  return (
    <View aria-hidden testID="scale-bar" style={styles.box}>
      <HaloText
        lines={[distanceText(intl, metres / 1000)]}
        width={SCALE_BAR_SIZE.width}
        align="left"
        fontFamily={FONTS.regular}
        fontSize={11}
        color={colors.muted}
        halo={colors.mapLand}
      />
      <View
        testID="scale-length"
        style={[
          styles.bar,
          {width: metres / metresPerDp, borderColor: colors.muted},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...SCALE_BAR_SIZE,
    position: 'absolute',
    top: 0,
    left: 2,
    pointerEvents: 'none',
  },
  bar: {height: 5, borderWidth: 1.5, borderTopWidth: 0},
});
