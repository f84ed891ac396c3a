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

const RecordsSchema = v.object({
  'SeoulRtd.citydata_ppltn': v.array(v.looseObject({})),
});
const XmlRootSchema = v.object({Map: v.unknown()});

const HeadCountSchema = v.pipe(
  NumeralSchema,
  CountSchema,
  v.maxValue(MAX_HEAD_COUNT),
);
const PopulationSchema = v.object({
  AREA_CONGEST_LVL: v.pipe(v.string(), v.trim()),
  AREA_PPLTN_MIN: HeadCountSchema,
  AREA_PPLTN_MAX: HeadCountSchema,
  PPLTN_TIME: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d \d\d:\d\d$/)),
});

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
  const {success, output} = v.safeParse(PopulationSchema, record);
  // REPLACE_YN marks the city's own average, sent in place of a measurement.
  if (!success || !record?.AREA_CD || record.REPLACE_YN === 'Y') return null;

  const {AREA_PPLTN_MIN: popMin, AREA_PPLTN_MAX: popMax, PPLTN_TIME} = output;
  const level = LEVELS_BY_CITY_WORD.get(output.AREA_CONGEST_LVL);
  const observedAt = seoulInstant(
    PPLTN_TIME.slice(0, 10),
    PPLTN_TIME.slice(11),
  );
  const isPast =
    observedAt >= EARLIEST_READING && observedAt <= now + CLOCK_TOLERANCE;
  return level && popMin <= popMax && isPast
    ? {neighborhoodId, observedAt, level, popMin, popMax}
    : null;
}

export function fetchCrowd(
  provider: Provider,
  neighborhoodId: string,
  call: {now: () => number; timeoutMs: number; signal: AbortSignal},
): Promise<Measurement | null> {
  return ask(
    seoulUrl(provider, `json/citydata_ppltn/1/5/${neighborhoodId}`),
    body => readCrowdReply(body, neighborhoodId, call.now()),
    call,
  );
}
