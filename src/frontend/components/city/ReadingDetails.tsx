import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useCity} from '../../contexts/CityContext';
import {comparedText, headCountText} from '../../wording/crowdWords';
import {LevelLabel} from '../LevelLabel';
import {Text} from '../Text';

/** An area's level beside what is usual, its head count, and when it was measured. */
export function ReadingDetails({areaId}: {areaId: string}) {
  const intl = useIntl();
  const {readings, weekOf, now, nowSlot} = useCity();
  const reading = readings.get(areaId);
  return (
    <View>
      <LevelLabel
        strong
        level={reading?.level}
        faded={reading?.stale}
        text={comparedText(intl, reading, weekOf(areaId)[nowSlot])}
      />
      {reading && (
        <Text variant="detail" tone="muted">
          {headCountText(intl, reading, now)}
        </Text>
      )}
    </View>
  );
}
