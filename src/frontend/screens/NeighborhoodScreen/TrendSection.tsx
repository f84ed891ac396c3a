import {useIntl} from 'react-intl';
import {freshLevel} from '../../../core/freshness';
import {weekdayOf, type Slot} from '../../../core/seoulTime';
import {defineMessages} from '../../../core/wording/defineMessages';
import {LoadLine} from '../../components/LoadLine';
import {MeasuredLine} from '../../components/MeasuredLine';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useMeasuredHours} from '../../hooks/useMeasuredHours';
import {useMissingDayText} from '../../hooks/useMissingDayText';
import type {Area} from '../../lib/area';
import {choiceOfSlot, type TimeChoice} from '../../stores/mapView';
import {usualText} from '../../wording/crowdWords';
import {sharedMessages} from '../../wording/sharedMessages';
import {measuredText} from '../../wording/typicalWords';
import {ChartKey} from './ChartKey';
import {ChartReadout, readoutText} from './ChartReadout';
import {ChartSection} from './ChartSection';
import {ChartSurface} from './ChartSurface';
import {levelRuns} from './levelRuns';
import {TrendChart} from './TrendChart';
import {trendHours, type TrendHour} from './trendHours';
import {trendLayout} from './trendLayout';
import {UsualLine} from './UsualLine';

const m = defineMessages({
  title: {id: 'trend.title', defaultMessage: 'Typical for the next 12 hours'},
  today: {
    id: 'trend.today',
    defaultMessage: 'Today so far',
    description: 'The chart’s title while there are no typical levels yet',
  },
  measured: {
    id: 'trend.measured',
    defaultMessage: 'Measured',
    description: 'In the chart’s key: the line of the past hours’ readings',
  },
  usual: {
    id: 'trend.usual',
    defaultMessage: 'Usual',
    description: 'In the chart’s key: the line of typical levels',
  },
  failed: {
    id: 'trend.failed',
    defaultMessage: 'Couldn’t load today’s readings.',
  },
});

const KEY_POINTS = [
  {x: 3, y: 6},
  {x: 17, y: 6},
];

type Props = {
  area: Area;
  width: number;
  quieterSlot: Slot | null;
  readRow: Slot;
  onRead: (rowSlot: Slot) => void;
};

function onMapOf({ahead, slot, rowSlot}: TrendHour): TimeChoice {
  return ahead > 0 ? {day: 'next', slot} : choiceOfSlot(rowSlot);
}

export function TrendSection({
  area,
  width,
  quieterSlot,
  readRow,
  onRead,
}: Props) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const city = useCity();
  const {measured, load} = useMeasuredHours(area.id);
  const missing = useMissingDayText(weekdayOf(city.nowSlot), area.id);

  const {hours, todayOnly} = trendHours(city, area.id, measured);
  const readColumn = hours.findIndex(({rowSlot}) => rowSlot === readRow);
  const hour = hours[readColumn];
  const layout = trendLayout(intl, width, textScale, hours.length);
  const title = intl.formatMessage(todayOnly ? m.today : m.title);
  const holiday = hours.some(({slot, rowSlot}) => slot !== rowSlot);
  const note = todayOnly
    ? missing
    : holiday && intl.formatMessage(sharedMessages.holiday);

  const lines = () => [
    ...levelRuns(
      hours.flatMap(({slot, measured}) =>
        measured ? {slot, text: measuredText(intl, measured.level)} : [],
      ),
    ),
    ...levelRuns(
      hours
        .filter(({ahead}) => ahead >= 0 && !todayOnly)
        .map(({slot, typical}) => ({
          slot,
          text: usualText(intl, typical?.level),
        })),
    ),
  ];

  return (
    <ChartSection
      title={title}
      testID="trend"
      lines={lines}
      intro={note && <Text variant="detail">{note}</Text>}>
      {!todayOnly && (
        <ChartKey
          entries={[
            {
              text: intl.formatMessage(m.measured),
              mark: <MeasuredLine points={KEY_POINTS} />,
            },
            {
              text: intl.formatMessage(m.usual),
              mark: <UsualLine points={KEY_POINTS} />,
            },
          ]}
        />
      )}
      <ChartSurface
        testID="trend-chart"
        label={title}
        value={hour ? readColumn : hours.findIndex(({ahead}) => ahead === 0)}
        last={hours.length - 1}
        pageStep={3}
        valueText={readoutText(intl, hour, area)}
        valueAt={layout.columnAt}
        onChange={column => onRead(hours[column]?.rowSlot ?? readRow)}>
        <TrendChart
          layout={layout}
          hours={hours}
          hatched={!todayOnly}
          liveLevel={freshLevel(city.readings.get(area.id))}
          quieterSlot={quieterSlot}
          readColumn={readColumn}
        />
      </ChartSurface>
      <ChartReadout
        area={area}
        width={width}
        read={hour && {hour, onMap: onMapOf(hour)}}
      />
      {(todayOnly ? load.status !== 'loaded' : load.status === 'failed') && (
        <LoadLine load={load} failedText={intl.formatMessage(m.failed)} />
      )}
    </ChartSection>
  );
}
