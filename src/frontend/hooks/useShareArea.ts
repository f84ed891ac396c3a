import {useIntl} from 'react-intl';
import {DAY, type Slot} from '../../core/seoulTime';
import {sourceText} from '../../core/wording/levelWords';
import {useCity} from '../contexts/CityContext';
import type {Area} from '../lib/area';
import {mapPath} from '../lib/mapAddress';
import {SERVER_URL} from '../platform/serverUrl';
import {share} from '../services/share';
import {headCountText} from '../wording/crowdWords';
import {shortNameOf} from '../wording/placeNames';
import {useVerdict} from './useVerdict';

export function useShareArea(area: Area) {
  const intl = useIntl();
  const {readings, readingsLoad, source, now} = useCity();
  const {text, notes} = useVerdict(area);

  function send(
    headline: string | false,
    details: (string | undefined)[],
    slot: Slot | null,
  ) {
    const lines = [
      [shortNameOf(intl, area), headline].filter(Boolean).join(' · '),
      ...details,
      sourceText(intl, source),
      SERVER_URL + mapPath(area.id, slot),
    ];
    void share(lines.filter(Boolean).join('\n'));
  }

  return {
    shareVerdict() {
      const reading = readings.get(area.id);
      // Worded as from afar, which gives the date: a message may be read on any later day.
      const measured = reading && headCountText(intl, reading, now + 7 * DAY);
      send(
        readingsLoad.status === 'loaded' && text,
        [...notes, measured],
        null,
      );
    },
    shareHour: (sentence: string | false, slot: Slot) =>
      send(sentence, [], slot),
  };
}
