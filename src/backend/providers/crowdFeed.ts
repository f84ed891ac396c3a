import * as v from 'valibot';
import {MINUTE, seoulInstant} from '../../core/seoulTime';
import {CountSchema} from '../../core/wire/fields';
import {
  EARLIEST_READING,
  MAX_HEAD_COUNT,
  type Measurement,
} from '../history/measurement';
import {LEVELS_BY_CITY_WORD, NumeralSchema} from './fields';
import {ask, parseReply, ProviderFault, type Provider} from './request';
import {assertNoData, seoulUrl} from './seoulOpenData';

const CLOCK_TOLERANCE = MINUTE;
/** A reply is about 3 KB. */
const MAX_REPLY_KB = 256;

const RecordsSchema = v.object({
  'SeoulRtd.citydata_ppltn': v.array(v.looseObject({})),
});
const XmlRootSchema = v.object({Map: v.unknown()});

const HeadCountSchema = v.pipe(
  NumeralSchema,
  CountSchema,
  v.maxValue(MAX_HEAD_COUNT),
);
const HeadCountsSchema = v.pipe(
  v.object({AREA_PPLTN_MIN: HeadCountSchema, AREA_PPLTN_MAX: HeadCountSchema}),
  v.check(counts => counts.AREA_PPLTN_MIN <= counts.AREA_PPLTN_MAX),
);

const unreadable = (cause: string) => new ProviderFault('unreadable', cause);
const quoted = (value: unknown) => JSON.stringify(String(value).slice(0, 30));

function levelOf(word: unknown) {
  const level = LEVELS_BY_CITY_WORD.get(String(word).trim());
  if (!level) throw unreadable(`the level ${quoted(word)} is unknown`);
  return level;
}

function timeOf(text: unknown, now: number) {
  const [, date = '', clock] =
    /^(\d{4}-\d\d-\d\d) (\d\d:\d\d(?::\d\d)?)$/.exec(String(text).trim()) ?? [];
  const time = seoulInstant(date, clock);
  if (!date || !(time >= EARLIEST_READING)) {
    throw unreadable(`the time ${quoted(text)} cannot be read`);
  }
  if (time > now + CLOCK_TOLERANCE) {
    throw unreadable(
      "the city's time is in the future, so this server's clock may be behind",
    );
  }
  return time;
}

/** Null when the city has no measurement of the area just now. */
export function readCrowdReply(
  body: string,
  neighborhoodId: string,
  now: number,
): Measurement | null {
  const parsed = parseReply(body);
  const reply = v.is(XmlRootSchema, parsed) ? parsed.Map : parsed;
  if (!v.is(RecordsSchema, reply)) {
    assertNoData(reply);
    return null;
  }

  const [record] = reply['SeoulRtd.citydata_ppltn'];
  if (record?.AREA_CD && record.AREA_CD !== neighborhoodId) {
    throw new ProviderFault(
      'refused',
      'the city answered for another area, as it does with its trial key',
    );
  }
  // REPLACE_YN marks the city's own average, sent in place of a measurement.
  if (!record || record.REPLACE_YN === 'Y') return null;
  const {AREA_CONGEST_LVL, AREA_PPLTN_MIN, AREA_PPLTN_MAX, PPLTN_TIME} = record;
  if (!(AREA_CONGEST_LVL || AREA_PPLTN_MIN || AREA_PPLTN_MAX)) return null;

  if (!record.AREA_CD) throw unreadable('the reply names no area');
  const {success, output} = v.safeParse(HeadCountsSchema, record);
  if (!success) throw unreadable('the head counts are not a range');
  return {
    neighborhoodId,
    observedAt: timeOf(PPLTN_TIME, now),
    level: levelOf(AREA_CONGEST_LVL),
    popMin: output.AREA_PPLTN_MIN,
    popMax: output.AREA_PPLTN_MAX,
  };
}

export function fetchCrowd(
  provider: Provider,
  neighborhoodId: string,
  call: {now: () => number; timeoutMs: number; signal: AbortSignal},
): Promise<Measurement | null> {
  return ask(
    seoulUrl(provider, `json/citydata_ppltn/1/5/${neighborhoodId}`),
    body => readCrowdReply(body, neighborhoodId, call.now()),
    {...call, maxKb: MAX_REPLY_KB},
  );
}
