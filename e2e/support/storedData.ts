export const STAR = {
  neighborhoodId: 'POI007',
  createdAt: '2027-01-07T10:00:00+09:00',
  quietAlert: true,
  briefing: true,
  briefingTime: '08:00',
  earlyWarn: false,
};

const stop = (refId, name, nameKo, lat, lng) => ({
  kind: 'neighborhood',
  refId,
  name,
  nameKo,
  locality: 'Jongno-gu',
  localityKo: '종로구',
  regionCode: null,
  lat,
  lng,
  stayMinutes: 60,
});

export const COURSE = {
  id: '6f1f3a0e-8f0b-4d0c-9a55-0d6f5f6f2b11',
  name: 'Palace walk',
  departAt: '2027-01-09T10:00:00+09:00',
  createdAt: '2027-01-07T10:00:00+09:00',
  updatedAt: '2027-01-07T10:00:00+09:00',
  stops: [
    stop('POI008', 'Gyeongbokgung Palace', '경복궁', 37.5798, 126.9767),
    stop(
      'POI066',
      'Bukchon Hanok Village',
      '북촌, 한옥/마을 (1) 🏠',
      37.5822,
      126.984,
    ),
    stop('POI078', 'Insa-dong', '인사동', 37.5738, 126.986),
  ],
};
