import {useIntl} from 'react-intl';
import {Awaiting} from '../../components/Awaiting';
import {PageMessage} from '../../components/PageMessage';
import type {useForecasts} from '../../hooks/api/forecasts';
import {forecastGapMessages} from '../../wording/forecastWords';
import {sharedMessages} from '../../wording/sharedMessages';

export function NoSites({
  sites,
  error,
  gap,
  retry,
}: ReturnType<typeof useForecasts>) {
  const intl = useIntl();
  if (!sites || error || gap === 'coming')
    return <Awaiting error={error} onRetry={retry} />;

  const text = intl.formatMessage(forecastGapMessages[gap]);
  if (gap !== 'failed')
    return <PageMessage icon="calendar-outline" text={text} />;
  return (
    <PageMessage
      icon="cloud-offline-outline"
      text={text}
      action={{label: intl.formatMessage(sharedMessages.retry), onPress: retry}}
    />
  );
}
