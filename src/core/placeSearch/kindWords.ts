import type {AreaCategory} from '../wire/areas';

/** What people type for each kind of area, starting with the words that the app shows. */
// prettier-ignore
export const KIND_WORDS: Record<AreaCategory, string[]> = {
  park: ['park', '공원', 'parks', 'picnic', 'nature', '산책', '피크닉'],
  mountain: ['mountain', '산', 'mountains', 'hiking', 'nature', '등산'],
  palace: ['palace', '고궁', 'palaces', 'heritage', 'history', '궁', '궁궐', '문화유산'],
  heritage: ['heritage', '문화유산', 'history', 'historic', '유적', '문화재'],
  museum: ['museum', '전시', 'museums', 'exhibition', '박물관', '미술관'],
  square: ['square', '광장', 'squares', 'plaza'],
  market: ['market', '시장', 'markets', 'shopping', 'food', '전통시장', '쇼핑', '맛집'],
  shopping: ['shopping', '쇼핑', 'shop', 'shops', 'mall', '쇼핑몰'],
  cafes: ['cafes', '카페거리', 'cafe', 'coffee', '카페'],
  food: ['food', '먹자골목', 'restaurant', 'restaurants', '맛집'],
  nightlife: ['nightlife', '번화가', 'bar', 'bars', 'club', 'clubs', 'food', '술집', '클럽', '맛집'],
  business: ['business', '업무지구', 'office', 'offices', '오피스'],
  stadium: ['stadium', '경기장', 'stadiums', 'sports', 'baseball', '야구장', '운동장'],
  station: ['station', '역 주변', 'stations', '역', '지하철역'],
  airport: ['airport', '공항'],
};
