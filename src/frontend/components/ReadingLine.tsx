import {useIntl} from 'react-intl';
import {useCity} from '../contexts/CityContext';
import {readingText} from '../lib/crowdWords';
import {LevelLine} from './LevelLine';

/** An area's current level, for a list's row. */
export function ReadingLine({areaId}: {areaId: string}) {
  const intl = useIntl();
  const {readings, now} = useCity();
  const reading = readings.get(areaId);
  return (
    <LevelLine
      level={reading?.level}
      faded={reading?.stale}
      text={readingText(intl, reading, now)}
    />
  );
}
