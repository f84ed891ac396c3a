import type {Replies} from '../services/replies';
import {NEIGHBORHOODS, SNAPSHOTS, STATUS} from '../services/resources';
import {currentIntl} from '../stores/settings';
import {useStars} from '../stores/stars';
import type {WidgetInputs} from './widgetContent';

export function storedWidgetInputs({held}: Replies): WidgetInputs {
  return {
    intl: currentIntl(),
    stars: useStars.getState().stars,
    neighborhoods: held(NEIGHBORHOODS) ?? [],
    snapshots: held(SNAPSHOTS) ?? [],
    source: held(STATUS)?.source,
  };
}

/** Offline, these are the stored ones, and the widget shows their age. */
export async function freshWidgetInputs(
  replies: Replies,
): Promise<WidgetInputs> {
  if (useStars.getState().stars.length > 0) {
    // The source comes first, so that no reading is shown under another's label.
    await Promise.allSettled([
      replies
        .refresh(STATUS)
        .then(() =>
          Promise.all([
            replies.refresh(SNAPSHOTS),
            replies.refresh(NEIGHBORHOODS),
          ]),
        ),
    ]);
  }
  return storedWidgetInputs(replies);
}
