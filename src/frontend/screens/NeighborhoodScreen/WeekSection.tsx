import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {isUnsteady} from '../../../core/dayShape';
import {HOURS_IN_WEEK, slotOf, type Slot} from '../../../core/seoulTime';
import {defineMessages} from '../../../core/wording/defineMessages';
import {weekdayName} from '../../../core/wording/timeWords';
import {UnsteadyMarks} from '../../components/UnsteadyMarks';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {Area} from '../../lib/area';
import {choiceOfSlot} from '../../stores/mapView';
import {usualText} from '../../wording/crowdWords';
import {BestTimes} from './BestTimes';
import {ChartKey} from './ChartKey';
import {ChartReadout, readoutText} from './ChartReadout';
import {ChartSection} from './ChartSection';
import {ChartSurface} from './ChartSurface';
import {levelRuns} from './levelRuns';
import {WeekChart} from './WeekChart';
import {
  cellOf,
  HOURS,
  MONDAY_FIRST,
  slotOfCell,
  weekLayout,
} from './weekLayout';

const m = defineMessages({
  title: {id: 'week.title', defaultMessage: 'Typical week'},
  recorded: {id: 'week.recorded', defaultMessage: 'Recorded, not predicted'},
  unsteady: {
    id: 'week.unsteady',
    defaultMessage: 'Sometimes busy',
    description: 'Marks a usually calm hour that was busy on a recorded day',
  },
  closed: {
    id: 'week.closed',
    defaultMessage: 'Faded: may be closed',
    description: 'Explains the pale hours in a gated place’s week',
  },
});

type Props = {
  area: Area;
  width: number;
  readRow: Slot;
  onRead: (rowSlot: Slot) => void;
};

export function WeekSection({area, width, readRow, onRead}: Props) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const week = useCity().weekOf(area.id);
  const layout = useMemo(
    () => weekLayout(intl, width, textScale),
    [intl, width, textScale],
  );
  const hour = {slot: readRow, rowSlot: readRow, typical: week[readRow]};
  const title = intl.formatMessage(m.title);

  const lines = () =>
    MONDAY_FIRST.map(day => {
      const hours = HOURS.map(hour => slotOf(day, hour)).map(slot => ({
        slot,
        text: usualText(intl, week[slot]?.level),
      }));
      return `${weekdayName(intl, day, 'long')}: ${levelRuns(hours).join(', ')}`;
    });

  return (
    <ChartSection
      title={title}
      testID="week"
      lines={lines}
      intro={<BestTimes area={area} />}>
      <ChartKey
        entries={[
          {text: intl.formatMessage(m.recorded)},
          week.some(isUnsteady) && {
            text: intl.formatMessage(m.unsteady),
            mark: <UnsteadyMarks points={[{x: 15, y: 9}]} />,
          },
          area.gate && {text: intl.formatMessage(m.closed)},
        ]}
      />
      <ChartSurface
        testID="week-chart"
        label={title}
        value={cellOf(readRow)}
        last={HOURS_IN_WEEK - 1}
        pageStep={6}
        upStep={-24}
        valueText={readoutText(intl, hour, area)}
        valueAt={layout.cellAt}
        onChange={cell => onRead(slotOfCell(cell))}>
        <WeekChart
          layout={layout}
          week={week}
          gate={area.gate}
          readCell={cellOf(readRow)}
        />
      </ChartSurface>
      <ChartReadout
        area={area}
        width={width}
        read={{hour, onMap: choiceOfSlot(readRow)}}
      />
    </ChartSection>
  );
}
