import {rm} from 'node:fs/promises';
import {loadAreas} from '../areas/loadAreas';
import {readSettings} from '../settings';
import {buildStandIn, sampleData} from '../standIn/buildStandIn';
import {squareAreas, writeBoundaryZip} from './boundaryZip';
import {steerableCrowds} from './steerableCrowds';
import {makeTempDir} from './throwawayDatabase';

type Override = {status?: number; body: string | object} | 'hang' | undefined;

/** The outside services on loopback, and the settings of a live server that uses them. */
export async function startProviders({
  now = Date.now,
  areaCount = 30,
  key = 'TESTKEY',
} = {}) {
  const folder = await makeTempDir();
  const AREAS_FILE = await writeBoundaryZip(folder, squareAreas(areaCount));
  const areas = await loadAreas(readSettings({AREAS_FILE}));
  const data = sampleData({areas, now});
  const {steer, controls} = steerableCrowds(now);
  data.crowd = steer(data.crowd);

  const app = buildStandIn(data, key);
  const requests: string[] = [];
  let override: (url: string) => Override | Promise<Override> = () => undefined;
  app.addHook('onRequest', async ({url}, reply) => {
    requests.push(url);
    const answer = await override(url);
    if (answer === 'hang') return reply.hijack();
    if (answer) return reply.code(answer.status ?? 200).send(answer.body);
  });
  const origin = await app.listen({host: '127.0.0.1', port: 0});

  return {
    ...controls,
    data,
    requests,
    areaIds: [...areas.keys()],
    env: {
      AREAS_FILE,
      SEOUL_API_KEY: key,
      SEOUL_API_URL: origin,
      TOUR_API_KEY: key,
      TOUR_API_URL: origin,
    },
    /** Answers in the stand-in's place wherever `decide` returns something. */
    override: (decide: typeof override) => void (override = decide),
    /** From now on, connections are refused. */
    stopListening: () => app.close(),
    async close() {
      await app.close();
      await rm(folder, {recursive: true});
    },
  };
}
