import {useIntl} from 'react-intl';
import {useCity} from '../../contexts/CityContext';
import {readingText} from '../../wording/crowdWords';
import {sharedMessages} from '../../wording/sharedMessages';
import {LevelLabel} from '../LevelLabel';

/** An area's current level, for a list's row. */
export function CurrentLevel({areaId}: {areaId: string}) {
  const intl = useIntl();
  const {readings, readingsLoad, now} = useCity();
  const reading = readings.get(areaId);
  return (
    <LevelLabel
      level={reading?.level}
      faded={reading?.stale}
      text={
        readingsLoad.status === 'loaded'
          ? readingText(intl, reading, now)
          : intl.formatMessage(sharedMessages[readingsLoad.status])
      }
    />
  );
}
