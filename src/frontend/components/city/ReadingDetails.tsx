import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {usualFor} from '../../../core/verdict';
import {useCity} from '../../contexts/CityContext';
import {comparedText, headCountText, trendWord} from '../../wording/crowdWords';
import {Icon} from '../Icon';
import {LevelLabel} from '../LevelLabel';
import {Text} from '../Text';

const ARROWS = {
  rising: 'trending-up',
  falling: 'trending-down',
  steady: 'arrow-forward',
} as const;

/** An area's level beside what is usual, its direction, its head count, and when it was measured. */
export function ReadingDetails({areaId}: {areaId: string}) {
  const intl = useIntl();
  const {readings, weekAroundNowOf, now} = useCity();
  const reading = readings.get(areaId);
  if (!reading) return null;
  const {level, stale, trend} = reading;

  return (
    <View>
      <View style={styles.levelRow}>
        <View style={styles.level}>
          <LevelLabel
            strong
            level={level}
            faded={stale}
            text={comparedText(
              intl,
              reading,
              usualFor(reading, weekAroundNowOf(areaId)),
            )}
          />
        </View>
        {trend && (
          <View style={styles.trend}>
            <Icon name={ARROWS[trend]} size={16} />
            <Text variant="detail" testID="crowd-trend">
              {trendWord(intl, trend)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="detail" tone="muted">
        {headCountText(intl, reading, now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  levelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  level: {maxWidth: '100%'},
  trend: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
