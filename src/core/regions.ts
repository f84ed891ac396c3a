import type {LatLng} from './geometry';

/** A city, county or district whose tourist sites have forecasts. */
export type Region = LatLng & {
  /** The tourism body's `signguCd`; its first two digits are the province's `areaCd`. */
  code: string;
  name: string;
  nameKo: string;
  province: string;
  provinceKo: string;
};

// Codes and names are the Korea Tourism Organization's; centres are Statistics Korea's.
const FACTS: [
  province: string,
  provinceKo: string,
  regions: [
    code: string,
    name: string,
    nameKo: string,
    lat: number,
    lng: number,
  ][],
][] = [
  ['Seoul', '서울', [['11110', 'Jongno-gu', '종로구', 37.5949, 126.9773]]],
  [
    'Busan',
    '부산',
    [
      ['26200', 'Yeongdo-gu', '영도구', 35.0787, 129.0648],
      ['26350', 'Haeundae-gu', '해운대구', 35.1937, 129.1536],
      ['26710', 'Gijang-gun', '기장군', 35.2979, 129.201],
    ],
  ],
  [
    'Daegu',
    '대구',
    [
      ['27110', 'Jung-gu', '중구', 35.8665, 128.5935],
      ['27710', 'Dalseong-gun', '달성군', 35.7324, 128.5094],
    ],
  ],
  [
    'Incheon',
    '인천',
    [
      ['28185', 'Yeonsu-gu', '연수구', 37.394, 126.6482],
      ['28710', 'Ganghwa-gun', '강화군', 37.7054, 126.444],
    ],
  ],
  ['Daejeon', '대전', [['30200', 'Yuseong-gu', '유성구', 36.3768, 127.3333]]],
  ['Ulsan', '울산', [['31710', 'Ulju-gun', '울주군', 35.5462, 129.1875]]],
  [
    'Gyeonggi',
    '경기',
    [
      ['41115', 'Paldal-gu, Suwon', '수원시 팔달구', 37.2775, 127.0164],
      ['41360', 'Namyangju-si', '남양주시', 37.6625, 127.2436],
      ['41461', 'Cheoin-gu, Yongin', '용인시 처인구', 37.2033, 127.2529],
      ['41480', 'Paju-si', '파주시', 37.8555, 126.8096],
      ['41650', 'Pocheon-si', '포천시', 37.9699, 127.2504],
      ['41820', 'Gapyeong-gun', '가평군', 37.8186, 127.4502],
      ['41830', 'Yangpyeong-gun', '양평군', 37.518, 127.5792],
    ],
  ],
  [
    'Chungbuk',
    '충북',
    [
      ['43130', 'Chungju-si', '충주시', 37.0152, 127.8955],
      ['43150', 'Jecheon-si', '제천시', 37.06, 128.1409],
      ['43760', 'Goesan-gun', '괴산군', 36.7697, 127.8296],
      ['43800', 'Danyang-gun', '단양군', 36.9945, 128.3879],
    ],
  ],
  [
    'Chungnam',
    '충남',
    [
      ['44150', 'Gongju-si', '공주시', 36.4799, 127.075],
      ['44180', 'Boryeong-si', '보령시', 36.3405, 126.6041],
      ['44200', 'Asan-si', '아산시', 36.8074, 126.9801],
      ['44760', 'Buyeo-gun', '부여군', 36.2464, 126.857],
      ['44825', 'Taean-gun', '태안군', 36.7728, 126.2574],
    ],
  ],
  ['Jeonnam', '전남', [['46130', 'Yeosu-si', '여수시', 34.7799, 127.6431]]],
  [
    'Gyeongbuk',
    '경북',
    [
      ['47111', 'Nam-gu, Pohang', '포항시 남구', 35.9585, 129.4378],
      ['47130', 'Gyeongju-si', '경주시', 35.8266, 129.236],
      ['47170', 'Andong-si', '안동시', 36.5803, 128.78],
      ['47210', 'Yeongju-si', '영주시', 36.8705, 128.5976],
      ['47280', 'Mungyeong-si', '문경시', 36.6908, 128.1487],
      ['47770', 'Yeongdeok-gun', '영덕군', 36.4825, 129.3176],
      ['47930', 'Uljin-gun', '울진군', 36.9041, 129.3124],
    ],
  ],
  [
    'Gyeongnam',
    '경남',
    [
      ['48170', 'Jinju-si', '진주시', 35.2052, 128.1298],
      ['48220', 'Tongyeong-si', '통영시', 34.9005, 128.3952],
      ['48310', 'Geoje-si', '거제시', 34.8664, 128.6254],
      ['48840', 'Namhae-gun', '남해군', 34.8095, 127.9272],
      ['48850', 'Hadong-gun', '하동군', 35.1376, 127.7791],
      ['48890', 'Hapcheon-gun', '합천군', 35.5767, 128.1416],
    ],
  ],
  [
    'Jeju',
    '제주',
    [
      ['50110', 'Jeju-si', '제주시', 33.438, 126.5284],
      ['50130', 'Seogwipo-si', '서귀포시', 33.3248, 126.5818],
    ],
  ],
  [
    'Gangwon',
    '강원',
    [
      ['51110', 'Chuncheon-si', '춘천시', 37.8899, 127.74],
      ['51150', 'Gangneung-si', '강릉시', 37.7092, 128.8324],
      ['51210', 'Sokcho-si', '속초시', 38.176, 128.5196],
      ['51230', 'Samcheok-si', '삼척시', 37.2775, 129.122],
      ['51750', 'Yeongwol-gun', '영월군', 37.204, 128.5001],
      ['51760', 'Pyeongchang-gun', '평창군', 37.557, 128.4828],
      ['51770', 'Jeongseon-gun', '정선군', 37.3788, 128.739],
      ['51830', 'Yangyang-gun', '양양군', 38.0046, 128.5953],
    ],
  ],
  [
    'Jeonbuk',
    '전북',
    [
      ['52111', 'Wansan-gu, Jeonju', '전주시 완산구', 35.7921, 127.1196],
      ['52130', 'Gunsan-si', '군산시', 35.9521, 126.7371],
      ['52180', 'Jeongeup-si', '정읍시', 35.6027, 126.9059],
      ['52190', 'Namwon-si', '남원시', 35.4225, 127.442],
      ['52730', 'Muju-gun', '무주군', 35.9394, 127.713],
      ['52790', 'Gochang-gun', '고창군', 35.449, 126.616],
      ['52800', 'Buan-gun', '부안군', 35.6801, 126.6551],
    ],
  ],
];

export const REGIONS: Region[] = FACTS.flatMap(
  ([province, provinceKo, regions]) =>
    regions.map(([code, name, nameKo, lat, lng]) => ({
      code,
      name,
      nameKo,
      province,
      provinceKo,
      lat,
      lng,
    })),
);

export const REGIONS_BY_CODE: ReadonlyMap<string, Region> = new Map(
  REGIONS.map(region => [region.code, region]),
);
