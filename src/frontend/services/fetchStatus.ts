import type {ApiClient} from './apiClient';
import {cachedReply, clearReplyCache, fetchAndCache} from './replyCache';
import {STATUS} from './resources';

/** Forgets all replies when the server's source changes, so samples never pass for live data. */
export async function fetchStatus(api: ApiClient) {
  const heldSource = cachedReply(STATUS)?.data.source;
  const status = await fetchAndCache(api, STATUS);
  const sourceChanged =
    heldSource !== undefined && heldSource !== status.source;
  if (sourceChanged) clearReplyCache({except: [STATUS]});
  return {status, sourceChanged};
}
