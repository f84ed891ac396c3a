import {useIntl} from 'react-intl';
import {defineMessages} from '../../core/wording/defineMessages';
import {momentText} from '../../core/wording/timeWords';
import {useCity} from '../contexts/CityContext';
import {failureText} from '../wording/failureWords';
import {sharedMessages} from '../wording/sharedMessages';
import {useFeed} from './useFeed';

const m = defineMessages({
  offline: {
    id: 'feed.offline',
    defaultMessage: 'Offline — data from {time}',
    description: '{time} is when the shown levels were measured',
  },
  delayed: {
    id: 'feed.delayed',
    defaultMessage: 'City data delayed — from {time}',
    description:
      'The city’s feed is behind; {time} is when the shown levels were measured',
  },
  nothingYet: {
    id: 'feed.nothingYet',
    defaultMessage: 'Waiting for the city’s data',
  },
});

/** Why the readings may not be current, or null when they are. */
export function useFeedWarning(): string | null {
  const intl = useIntl();
  const {now} = useCity();
  const {age, offline, delayed, error} = useFeed();
  if (!offline && !delayed) return null;
  if (!age)
    return error
      ? failureText(intl, error)
      : intl.formatMessage(offline ? sharedMessages.unreachable : m.nothingYet);
  return intl.formatMessage(offline ? m.offline : m.delayed, {
    time: momentText(intl, age.measuredAt, now),
  });
}
