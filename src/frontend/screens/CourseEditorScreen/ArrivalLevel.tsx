import {useIntl} from 'react-intl';
import type {CourseStop} from '../../../core/courses';
import {seoulDate, slotAt} from '../../../core/seoulTime';
import {LevelLabel} from '../../components/LevelLabel';
import {useCity} from '../../contexts/CityContext';
import {useRegionForecasts} from '../../hooks/api/forecasts';
import {levelWord, recordedText, sourceText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages({
  forecast: {
    id: 'course.forecast',
    defaultMessage: 'That day’s forecast: {level}',
  },
});

/** A neighborhood's typical level on arrival, or a site's forecast for that day. */
export function ArrivalLevel({
  stop,
  arrival,
}: {
  stop: CourseStop;
  arrival: number;
}) {
  const intl = useIntl();
  const {weekOf} = useCity();
  if (stop.regionCode)
    return (
      <SiteForecast
        siteId={stop.refId}
        region={stop.regionCode}
        date={seoulDate(arrival)}
      />
    );
  const slot = slotAt(arrival);
  const typical = weekOf(stop.refId)[slot];
  return (
    <LevelLabel
      level={typical?.level}
      text={recordedText(intl, typical, slot)}
    />
  );
}

function SiteForecast({
  siteId,
  region,
  date,
}: {
  siteId: string;
  region: string;
  date: string;
}) {
  const intl = useIntl();
  const {source} = useCity();
  const {data, isError} = useRegionForecasts(date, region);
  const level = data?.find(forecast => forecast.siteId === siteId)?.level;
  if (!level) {
    const reason = data ? 'noForecast' : isError ? 'unreachable' : 'loading';
    return (
      <LevelLabel
        level={undefined}
        text={intl.formatMessage(sharedMessages[reason])}
      />
    );
  }
  const parts = [
    intl.formatMessage(m.forecast, {level: levelWord(intl, level)}),
    sourceText(intl, source, 'other'),
  ];
  return <LevelLabel level={level} text={parts.filter(Boolean).join(' · ')} />;
}
