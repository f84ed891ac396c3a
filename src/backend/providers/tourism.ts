import * as v from 'valibot';
import {withinBounds, type LatLng} from '../../core/geometry';
import {CompactDateSchema, NumeralSchema} from './fields';
import {ask, ProviderFault, type Provider} from './request';
import {readTourismReply} from './tourismReply';

export const FORECAST_PATH = '/B551011/TatsCnctrRateService/tatsCnctrRatedList';
export const PLACES_PATH = '/B551011/KorService2/areaBasedList2';

const TIMEOUT_MS = 30_000;
const MAX_PAGES = 100;
const KOREA = {south: 33, north: 38.7, west: 124.5, east: 132};

/** Regions that have been renumbered. The places service has followed; the forecast may. */
export const NEW_CODES: Record<string, string> = {46130: '12130'};

const NameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const RateSchema = v.object({
  signguCd: v.string(),
  tAtsNm: NameSchema,
  baseYmd: CompactDateSchema,
  cnctrRate: v.pipe(NumeralSchema, v.minValue(0)),
});
const PlaceSchema = v.object({
  title: NameSchema,
  mapx: NumeralSchema,
  mapy: NumeralSchema,
});

export type SiteRate = {name: string; date: string; rate: number};
export type TourPlace = LatLng & {name: string};

async function fetchAllPages(
  {origin, key}: Provider,
  path: string,
  query: Record<string, string>,
  signal: AbortSignal,
) {
  const all: unknown[] = [];
  for (let pageNo = 1; pageNo <= MAX_PAGES; pageNo++) {
    const parameters = new URLSearchParams({
      serviceKey: key,
      MobileOS: 'ETC',
      MobileApp: 'SeoulCongestionMap',
      _type: 'json',
      pageNo: String(pageNo),
      ...query,
    });
    const {items, totalCount} = await ask(
      `${origin}${path}?${parameters}`,
      readTourismReply,
      {timeoutMs: TIMEOUT_MS, signal},
    );
    if (items.length === 0 && (pageNo > 1 || totalCount > 0)) break;
    for (const item of items) all.push(item);
    if (all.length >= totalCount) return all;
  }
  throw new ProviderFault('refused', 'the list ended before its total');
}

async function fetchRatesUnder(
  provider: Provider,
  regionCode: string,
  signal: AbortSignal,
): Promise<SiteRate[]> {
  const items = await fetchAllPages(
    provider,
    FORECAST_PATH,
    {areaCd: regionCode.slice(0, 2), signguCd: regionCode, numOfRows: '10000'},
    signal,
  );
  const rates = items.flatMap(item => {
    const {success, output} = v.safeParse(RateSchema, item);
    return success && output.signguCd === regionCode
      ? [{name: output.tAtsNm, date: output.baseYmd, rate: output.cnctrRate}]
      : [];
  });
  if (items.length > 0 && rates.length === 0) {
    throw new ProviderFault('refused', 'no item is a forecast of this region');
  }
  return rates;
}

export async function fetchRates(
  provider: Provider,
  regionCode: string,
  signal: AbortSignal,
): Promise<SiteRate[]> {
  const rates = await fetchRatesUnder(provider, regionCode, signal);
  const newCode = NEW_CODES[regionCode];
  return rates.length === 0 && newCode
    ? fetchRatesUnder(provider, newCode, signal)
    : rates;
}

export async function fetchPlaces(
  provider: Provider,
  regionCode: string,
  signal: AbortSignal,
): Promise<TourPlace[]> {
  const code = NEW_CODES[regionCode] ?? regionCode;
  const items = await fetchAllPages(
    provider,
    PLACES_PATH,
    {
      lDongRegnCd: code.slice(0, 2),
      lDongSignguCd: code.slice(2),
      numOfRows: '1000',
    },
    signal,
  );
  return items.flatMap(item => {
    const {success, output} = v.safeParse(PlaceSchema, item);
    if (!success) return [];
    const place = {name: output.title, lat: output.mapy, lng: output.mapx};
    // Unknown places carry a placeholder in the South China Sea.
    return withinBounds(place, KOREA) ? [place] : [];
  });
}
