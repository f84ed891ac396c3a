import {useIntl} from 'react-intl';
import {freshLevel} from '../../../core/freshness';
import {distanceKm} from '../../../core/geometry';
import {hourOf} from '../../../core/seoulTime';
import {isNight, suggestAreas} from '../../../core/suggestions';
import {defineMessages} from '../../../core/wording/defineMessages';
import {slotText} from '../../../core/wording/timeWords';
import {useCity} from '../../contexts/CityContext';
import {shownLevelsAt, useShownHour} from '../../hooks/shownLevels';
import type {Area} from '../../lib/area';
import {useMapView} from '../../stores/mapView';
import {usualText} from '../../wording/crowdWords';
import {distanceText} from '../../wording/distanceWords';
import {categoryWord} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';
import {usePositionInSeoul} from './usePositionInSeoul';

const live = defineMessages({
  day: {
    id: 'strip.quietest',
    defaultMessage: 'Quietest now',
    description: 'The title over five calm places',
  },
  night: {
    id: 'strip.crowded',
    defaultMessage: 'Crowded right now',
    description: 'The title over the busy places, from midnight to 06:59',
  },
  noneByDay: {
    id: 'strip.noneQuiet',
    defaultMessage: 'Nowhere is quiet right now',
  },
  noneByNight: {
    id: 'strip.nowhere',
    defaultMessage: 'Nowhere is crowded right now',
  },
});

const typical = defineMessages({
  day: {
    id: 'strip.usuallyQuietest',
    defaultMessage: 'Usually quietest, {slot}',
    description: '{slot} is a weekday and hour: "Fri 19:00"',
  },
  night: {
    id: 'strip.usuallyCrowded',
    defaultMessage: 'Usually crowded, {slot}',
    description: '{slot} is a weekday and hour: "Sat 02:00"',
  },
  noneByDay: {
    id: 'strip.usuallyNoneQuiet',
    defaultMessage: 'Nowhere is usually quiet then',
  },
  noneByNight: {
    id: 'strip.usuallyNowhere',
    defaultMessage: 'Nowhere is usually crowded then',
  },
});

/** What the strip says of the hour that the map shows. */
export function useSuggestions() {
  const intl = useIntl();
  const city = useCity();
  const hour = useShownHour();
  const middle = useMapView(view => view.middle);
  const from = usePositionInSeoul() ?? middle;

  const shown = shownLevelsAt(city, hour?.rowSlot ?? null);
  const levelOf = ({id}: Area) => freshLevel(shown(id));
  const slot = hour?.slot ?? city.nowSlot;
  const night = isNight(hourOf(slot));
  const words = hour ? typical : live;

  const suggestions = suggestAreas(city.areas, levelOf, slot, middle).map(
    ({area, level}) => ({
      area,
      level,
      caption: [
        categoryWord(intl, area.category),
        distanceText(intl, distanceKm(from, area.centroid)),
      ]
        .filter(Boolean)
        .join(' · '),
    }),
  );

  function whyEmpty() {
    const {status} = hour ? city.weekLoad : city.readingsLoad;
    if (status !== 'loaded') return intl.formatMessage(sharedMessages[status]);
    // "Nowhere" is a claim about the whole city.
    if (city.areas.filter(levelOf).length > city.areas.length / 2)
      return intl.formatMessage(night ? words.noneByNight : words.noneByDay);
    return hour
      ? usualText(intl, undefined)
      : intl.formatMessage(sharedMessages.noReadings);
  }

  return {
    title: intl.formatMessage(night ? words.night : words.day, {
      slot: slotText(intl, slot),
    }),
    suggestions,
    emptyText: suggestions.length === 0 ? whyEmpty() : null,
  };
}
