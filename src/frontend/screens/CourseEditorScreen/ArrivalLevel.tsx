import {useIntl} from 'react-intl';
import type {CourseStop} from '../../../core/courses';
import {mayBeClosed} from '../../../core/gates';
import {isWeekdayHoliday, rowSlotAt} from '../../../core/holidays';
import {seoulDate, slotAt} from '../../../core/seoulTime';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord, sourceText} from '../../../core/wording/levelWords';
import {LevelLabel} from '../../components/LevelLabel';
import {LoadLine} from '../../components/LoadLine';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useForecasts} from '../../hooks/api/forecasts';
import {forecastGapMessages} from '../../wording/forecastWords';
import {sharedMessages} from '../../wording/sharedMessages';
import {steadinessText} from '../../wording/typicalWords';

const m = defineMessages({
  forecast: {
    id: 'course.forecast',
    defaultMessage: 'That day’s forecast: {level}',
    description: 'A tourist site’s level on the day of arrival',
  },
});

type Props = {stop: CourseStop; arrival: number};

/** A neighborhood's typical level on arrival, or a site's forecast for that day. */
export function ArrivalLevel(props: Props) {
  return props.stop.kind === 'site' ? (
    <SiteForecast {...props} />
  ) : (
    <TypicalLevel {...props} />
  );
}

function TypicalLevel({stop, arrival}: Props) {
  const intl = useIntl();
  const {areasById, weekOf, weekLoad, holidays} = useCity();
  const rowSlot = rowSlotAt(arrival, holidays);
  const typical = weekOf(stop.refId)[rowSlot];
  const gate = areasById.get(stop.refId)?.gate ?? null;
  return (
    <>
      {weekLoad.status === 'loaded' ? (
        <LevelLabel
          level={typical?.level}
          text={steadinessText(intl, typical, rowSlot)}
        />
      ) : (
        <LoadLine
          load={weekLoad}
          failedText={intl.formatMessage(sharedMessages.weekFailed)}
        />
      )}
      {isWeekdayHoliday(arrival, holidays) && (
        <Text variant="detail" tone="muted">
          {intl.formatMessage(sharedMessages.holiday)}
        </Text>
      )}
      {mayBeClosed(gate, slotAt(arrival)) && (
        <Text variant="detail" tone="danger">
          {intl.formatMessage(sharedMessages.mayBeClosed)}
        </Text>
      )}
    </>
  );
}

function SiteForecast({stop, arrival}: Props) {
  const intl = useIntl();
  const {source} = useCity();
  const {sites, error, gap, retry} = useForecasts(seoulDate(arrival));
  const level = sites?.find(({siteId}) => siteId === stop.refId)?.level;
  if (level) {
    const parts = [
      intl.formatMessage(m.forecast, {level: levelWord(intl, level)}),
      sourceText(intl, source, 'other'),
    ];
    return (
      <LevelLabel level={level} text={parts.filter(Boolean).join(' · ')} />
    );
  }

  const why = error ? 'failed' : sites ? gap : 'coming';
  if (why === 'off' || why === 'none')
    return (
      <LevelLabel
        level={undefined}
        text={intl.formatMessage(forecastGapMessages[why])}
      />
    );
  return (
    <LoadLine
      load={{status: why === 'failed' ? 'failed' : 'loading', error, retry}}
      failedText={intl.formatMessage(forecastGapMessages.failed)}
    />
  );
}
