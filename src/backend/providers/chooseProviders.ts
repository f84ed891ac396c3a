import type {Context} from '../context';
import {
  buildStandIn,
  sampleData,
  STAND_IN_KEY,
  type StandInData,
} from '../standIn/buildStandIn';
import {replayedCrowds} from '../standIn/crowdSources';
import type {Provider} from './request';

export type Providers = {
  seoul: Provider;
  tourism: Provider | undefined;
  close(): Promise<void>;
};

/** The real services for the live source; for the others, a stand-in on loopback. */
export async function chooseProviders(
  context: Context,
  adjust: (data: StandInData) => StandInData = data => data,
): Promise<Providers> {
  const {SEOUL_API_KEY, SEOUL_API_URL, TOUR_API_KEY, TOUR_API_URL, source} =
    context.settings;
  if (SEOUL_API_KEY) {
    return {
      seoul: {origin: SEOUL_API_URL, key: SEOUL_API_KEY},
      tourism: TOUR_API_KEY
        ? {origin: TOUR_API_URL, key: TOUR_API_KEY}
        : undefined,
      close: async () => {},
    };
  }

  const data = sampleData(context);
  if (source === 'recording') data.crowd = replayedCrowds(context);
  const standIn = buildStandIn(adjust(data));
  const origin = await standIn.listen({host: '127.0.0.1', port: 0});
  const provider = {origin, key: STAND_IN_KEY};
  return {seoul: provider, tourism: provider, close: () => standIn.close()};
}
