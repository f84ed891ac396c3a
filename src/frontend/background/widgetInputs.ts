import {useStars} from '../hooks/stored/stars';
import {currentIntl} from '../lib/intl';
import type {ApiClient} from '../services/apiClient';
import {fetchStatus} from '../services/fetchStatus';
import {cachedReply, fetchAndCache} from '../services/replyCache';
import {NEIGHBORHOODS, SNAPSHOTS, STATUS} from '../services/resources';
import type {WidgetInputs} from './widgetContent';

export function storedWidgetInputs(): WidgetInputs {
  return {
    intl: currentIntl(),
    stars: useStars.getState().stars,
    neighborhoods: cachedReply(NEIGHBORHOODS)?.data ?? [],
    snapshots: cachedReply(SNAPSHOTS)?.data ?? [],
    source: cachedReply(STATUS)?.data.source,
  };
}

/** Offline, these are the stored ones, and the widget shows their age. */
export async function freshWidgetInputs(api: ApiClient): Promise<WidgetInputs> {
  if (useStars.getState().stars.length > 0) {
    await fetchStatus(api)
      .then(() =>
        Promise.all([
          fetchAndCache(api, SNAPSHOTS),
          fetchAndCache(api, NEIGHBORHOODS),
        ]),
      )
      .catch(() => {});
  }
  return storedWidgetInputs();
}
