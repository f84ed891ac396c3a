import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {rowSlotAt} from '../../../core/holidays';
import type {Verdict} from '../../../core/verdict';
import {LoadLine} from '../../components/LoadLine';
import {useCity} from '../../contexts/CityContext';
import {rowSlotOf, useShownHour} from '../../hooks/shownLevels';
import type {Area} from '../../lib/area';
import {sharedMessages} from '../../wording/sharedMessages';
import {TrendSection} from './TrendSection';
import {WeekSection} from './WeekSection';

type Props = {area: Area; verdict: Verdict; width: number};

/** The trend and the week. Both read one row of the week, which passing time does not move. */
export function TypicalCharts({area, verdict, width}: Props) {
  const intl = useIntl();
  const city = useCity();
  const {weekLoad, weekOf, now, holidays} = city;
  const [picked, pick] = useState(useShownHour()?.rowSlot);

  if (weekLoad.status !== 'loaded')
    return (
      <View testID="charts-load">
        <LoadLine
          load={weekLoad}
          failedText={intl.formatMessage(sharedMessages.weekFailed)}
        />
      </View>
    );

  const quieterSlot = verdict.kind === 'quieterLater' ? verdict.slot : null;
  const readRow =
    picked ??
    rowSlotOf({day: 'next', slot: quieterSlot}, city) ??
    rowSlotAt(now, holidays);
  const shared = {area, width, readRow, onRead: pick};
  return (
    <>
      <TrendSection {...shared} quieterSlot={quieterSlot} />
      {weekOf(area.id).some(Boolean) && <WeekSection {...shared} />}
    </>
  );
}
