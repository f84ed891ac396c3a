import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {HOUR} from '../../../core/seoulTime';
import {forecastFeedState, whyNoForecast} from '../../../core/weekend';
import {FORECAST_DATES, forecastsOn, STATUS} from '../../services/resources';
import {POLL_INTERVAL} from './crowds';
import {useResource} from './useResource';

const NO_SITES: never[] = [];

export function useForecastDates() {
  return useResource(FORECAST_DATES, {
    every: HOUR,
    isEmpty: dates => dates.length === 0,
  });
}

/** How the server's own loading fares. While it is unfinished, it is followed closely. */
function useForecastFeed() {
  return useResource(STATUS, {
    every: POLL_INTERVAL,
    isBehind: ({feeds}) =>
      ['starting', 'failing'].includes(forecastFeedState(feeds.forecasts)),
  });
}

/** Asks again for the dates and forecasts on show, once the server has loaded more. */
function useRefetchAfterUpdate(updatedAt: string | null | undefined) {
  const queryClient = useQueryClient();
  const seen = useRef(updatedAt);
  useEffect(() => {
    if (seen.current === updatedAt) return;
    seen.current = updatedAt;
    void queryClient.invalidateQueries(
      {predicate: ({queryKey: [path]}) => String(path).startsWith('/forecast')},
      {cancelRefetch: false},
    );
  }, [updatedAt, queryClient]);
}

/** Every region's sites on a date. `gap` is why any of them are missing. */
export function useForecasts(date: string) {
  const status = useForecastFeed();
  const dates = useForecastDates();
  const feed = status.data?.feeds.forecasts;
  useRefetchAfterUpdate(feed?.updatedAt);

  // An empty reply for such a date would take a real one's place on the phone.
  const notOffered =
    dates.isSuccess && dates.dataUpdatedAt > 0 && !dates.data.includes(date);
  const sites = useResource(forecastsOn(date), {
    every: HOUR,
    enabled: !notOffered,
  });

  return {
    sites: notOffered ? NO_SITES : sites.data,
    error: notOffered ? null : sites.error,
    gap:
      status.isError && !feed
        ? 'failed'
        : whyNoForecast(feed, dates.data ?? [], date),
    retry() {
      for (const query of [status, dates, ...(notOffered ? [] : [sites])])
        void query.refetch();
    },
  } as const;
}
