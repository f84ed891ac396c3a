import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from '../../../contexts/ThemeContext';
import {FONTS} from '../../../platform/fonts';
import {HaloText} from './HaloText';
import {badgeSize, badgesWidth, type MapLabel} from './mapLabel';

const INKS = {
  selected: 'text',
  area: 'text',
  station: 'text',
  district: 'mapLabel',
  water: 'mapWaterLabel',
} as const;
const JUSTIFIED = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

function LineBadge({badge, fontSize}: {badge: string; fontSize: number}) {
  const {colors} = useTheme();
  const {width, height, letters, gap} = badgeSize(badge, fontSize);
  return (
    <View
      testID="line-badge"
      style={[
        styles.badge,
        {
          width,
          height,
          marginHorizontal: gap / 2,
          backgroundColor: colors.mapSubway,
        },
      ]}>
      <Text
        allowFontScaling={false}
        style={{
          color: colors.mapLand,
          fontFamily: FONTS.bold,
          fontSize: letters,
          lineHeight: height,
        }}>
        {badge}
      </Text>
    </View>
  );
}

export const LabelView = memo(function LabelView({label}: {label: MapLabel}) {
  const {colors} = useTheme();
  const {kind, lines, badges, fontSize, width, height, align, areaId} = label;
  // Badges stay next to their station, on whichever side the name is.
  const badgesLast = align === 'right';
  const lineBadges = badges.map(badge => (
    <LineBadge key={badge} badge={badge} fontSize={fontSize} />
  ));
  return (
    <View
      collapsable={false}
      style={[styles.row, {width, height, justifyContent: JUSTIFIED[align]}]}>
      {!badgesLast && lineBadges}
      {lines.length > 0 && (
        <HaloText
          testID={areaId ? 'area-name' : `${kind}-name`}
          lines={lines}
          width={width - badgesWidth(badges, fontSize)}
          align={badges.length > 0 && !badgesLast ? 'left' : align}
          fontFamily={areaId ? FONTS.bold : FONTS.regular}
          fontSize={fontSize}
          color={colors[INKS[kind]]}
          halo={kind === 'water' ? colors.mapWater : colors.mapLand}
        />
      )}
      {badgesLast && lineBadges}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  badge: {alignItems: 'center', borderRadius: 12},
});
