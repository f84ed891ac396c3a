import type {LatLng} from './geometry';

export type District = LatLng & {name: string; nameKo: string};

// Centres are from Statistics Korea's boundaries.
const FACTS: [name: string, nameKo: string, lat: number, lng: number][] = [
  ['Dobong-gu', '도봉구', 37.6691, 127.0324],
  ['Dongdaemun-gu', '동대문구', 37.5821, 127.0549],
  ['Dongjak-gu', '동작구', 37.4989, 126.9518],
  ['Eunpyeong-gu', '은평구', 37.6192, 126.927],
  ['Gangbuk-gu', '강북구', 37.6434, 127.0112],
  ['Gangdong-gu', '강동구', 37.5504, 127.147],
  ['Gangnam-gu', '강남구', 37.4967, 127.0629],
  ['Gangseo-gu', '강서구', 37.5612, 126.8227],
  ['Geumcheon-gu', '금천구', 37.4606, 126.9009],
  ['Guro-gu', '구로구', 37.4945, 126.8565],
  ['Gwanak-gu', '관악구', 37.4673, 126.9454],
  ['Gwangjin-gu', '광진구', 37.5467, 127.0857],
  ['Jongno-gu', '종로구', 37.5949, 126.9773],
  ['Jung-gu', '중구', 37.5601, 126.9959],
  ['Jungnang-gu', '중랑구', 37.5978, 127.0929],
  ['Mapo-gu', '마포구', 37.5593, 126.9083],
  ['Nowon-gu', '노원구', 37.6524, 127.075],
  ['Seocho-gu', '서초구', 37.4733, 127.0313],
  ['Seodaemun-gu', '서대문구', 37.5778, 126.9391],
  ['Seongbuk-gu', '성북구', 37.6057, 127.0174],
  ['Seongdong-gu', '성동구', 37.551, 127.041],
  ['Songpa-gu', '송파구', 37.5056, 127.1153],
  ['Yangcheon-gu', '양천구', 37.5248, 126.8555],
  ['Yeongdeungpo-gu', '영등포구', 37.5223, 126.9101],
  ['Yongsan-gu', '용산구', 37.5313, 126.9799],
];

export const DISTRICTS: District[] = FACTS.map(([name, nameKo, lat, lng]) => ({
  name,
  nameKo,
  lat,
  lng,
}));
