import type {FoundBy} from '../wire/places';

// What else people call an area (alias), and the landmarks in or near it, as English=Korean.
// They are model-written.
// prettier-ignore
export const OTHER_NAME_FACTS: Record<string, Partial<Record<FoundBy['relation'], string>>> = {
  POI001: {
    in: 'COEX=코엑스; Starfield COEX Mall=스타필드 코엑스몰; Starfield Library=별마당 도서관; World Trade Center=무역센터; Samseong-dong=삼성동',
    near: 'Bongeunsa Temple=봉은사',
  },
  POI002: {
    alias: 'Dongdaemun Market=동대문시장',
    in: 'Doota Mall=두타몰; Migliore=밀리오레; Pyeonghwa Market=평화시장; Gwanghuimun Gate=광희문; Hwanghak-dong Flea Market=황학동 벼룩시장',
    near: 'Sindang-dong Tteokbokki Town=신당동 떡볶이타운',
  },
  POI003: {
    in: 'Euljiro=을지로; Myeong-dong Cathedral=명동성당; Seoul Plaza=서울광장; Lotte Department Store=롯데백화점 본점; Shinsegae Main Store=신세계백화점 본점; Nanta Theatre=난타 전용관; HiKR Ground=하이커그라운드',
    near: 'Hipjiro=힙지로',
  },
  POI004: {
    in: 'World Food Street=세계음식거리',
    near: 'Seoul Central Mosque=이슬람 중앙성원; Leeum Museum=리움미술관; Hannam-dong=한남동; Blue Square=블루스퀘어',
  },
  POI005: {in: 'Bangi-dong Food Alley=방이동 먹자골목'},
  POI006: {
    alias: 'Jongno=종로',
    in: 'Cheonggyecheon Stream=청계천; Cheonggye Plaza=청계광장; Sewoon Plaza=세운상가; Dongdaemun Toy Street=동대문 문구완구거리',
    near: 'Dongmyo Flea Market=동묘 구제시장; Euljiro=을지로; Bangsan Market=방산시장',
  },
  POI007: {
    alias: 'Hongik University=홍익대학교',
    in: 'KT&G Sangsangmadang=KT&G 상상마당; Gyeongui Line Book Street=경의선책거리; Seogyo-dong=서교동; Sangsu-dong Cafe Street=상수동 카페거리; Red Road=레드로드',
  },
  POI008: {
    in: 'National Palace Museum=국립고궁박물관; National Folk Museum=국립민속박물관; Gyeonghoeru Pavilion=경회루',
    near: 'Cheong Wa Dae (Blue House)=청와대',
  },
  POI009: {
    in: 'Deoksugung Palace=덕수궁; Seoul City Hall=서울시청; Seoul Plaza=서울광장; Museum of Contemporary History=대한민국역사박물관',
    near: 'Kyobo Book Centre=교보문고; Gyeonghuigung Palace=경희궁; Seoul Museum of History=서울역사박물관',
  },
  POI010: {
    alias: 'Jonggak=종각',
    in: 'Avenue of Youth=젊음의 거리; Jongno Tower=종로타워',
  },
  POI011: {alias: 'Amsa-dong Neolithic Site=암사동 선사유적지'},
  POI012: {
    in: "Changgyeonggung Palace=창경궁; Secret Garden=창덕궁 후원; Biwon=비원; National Children's Science Center=국립어린이과학관",
    near: 'Seosulla-gil=서순라길',
  },
  POI013: {
    alias: 'Gadi=가디',
    in: 'Mario Outlet=마리오아울렛; G-Valley=G밸리',
  },
  POI014: {
    in: 'Gangnam-daero=강남대로; Samsung Town=삼성타운',
    near: 'Kukkiwon=국기원',
  },
  POI015: {
    alias: 'Kondae=건대; Konkuk University=건국대학교',
    in: 'Common Ground=커먼그라운드; Lamb Skewer Street=양꼬치거리',
    near: 'Star City=스타시티',
  },
  POI017: {
    alias: 'Goteo=고터; Gangnam Bus Terminal=강남터미널; Seoul Express Bus Terminal=서울고속버스터미널',
    in: 'Central City=센트럴시티; Shinsegae Gangnam=신세계백화점 강남점; Goto Mall=고투몰',
  },
  POI018: {near: 'Seoul Central District Court=서울중앙지방법원; Seoul Arts Center=예술의전당'},
  POI019: {
    alias: 'Gudi=구디',
    in: 'Kkalkkal Street=깔깔거리; G-Valley=G밸리',
  },
  POI020: {near: 'Guro Machinery Market=구로기계공구상가'},
  POI023: {in: 'Daerim Chinatown=대림동 차이나타운; Daerim Central Market=대림중앙시장'},
  POI024: {
    in: 'Heunginjimun Gate=흥인지문; Seoul City Wall Museum=한양도성박물관',
    near: 'Dongdaemun Shopping Complex=동대문종합시장',
  },
  POI026: {in: 'Sungin Market=숭인시장'},
  POI029: {in: 'Nam-Seoul Museum of Art=남서울미술관'},
  POI030: {
    in: 'Cod Soup Alley=대구탕 골목',
    near: 'War Memorial of Korea=전쟁기념관',
  },
  POI031: {
    alias: 'Seolip=설입',
    near: 'Seoul National University (SNU)=서울대학교; SNU=서울대; Sharosu-gil=샤로수길',
  },
  POI032: {
    alias: 'Magok=마곡; Botanical Garden=식물원',
    near: 'LG Arts Center=LG아트센터',
  },
  POI033: {
    alias: 'KTX Seoul Station=KTX 서울역',
    in: 'Culture Station Seoul 284=문화역 서울 284; Seoullo 7017=서울로 7017',
  },
  POI034: {in: 'Seonjeongneung Royal Tombs=선정릉; Teheran-ro=테헤란로'},
  POI035: {near: 'Donam Market=돈암시장'},
  POI036: {alias: 'Suyuri=수유리'},
  POI037: {in: 'Yeongdong Market=영동시장'},
  POI038: {
    in: 'D-Cube City=디큐브시티',
    near: 'Sindorim Techno Mart=신도림 테크노마트',
  },
  POI039: {in: 'Sundae Town=순대타운'},
  POI040: {
    alias: 'Edae=이대',
    in: 'Yonsei-ro=연세로; Ewha Fashion Street=이대거리',
    near: 'Yonsei University=연세대학교; Yeondae=연대; Ewha Womans University=이화여자대학교; Ewha=이화여대; Severance Hospital=세브란스병원',
  },
  POI041: {
    alias: 'Maljukgeori=말죽거리',
    near: 'Yangjaecheon Stream=양재천',
  },
  POI042: {in: 'Teheran-ro=테헤란로; Gangnam Finance Center=강남파이낸스센터'},
  POI043: {in: 'Yeonseo Market=연서시장'},
  POI044: {
    alias: 'Mok-dong=목동',
    in: 'Mok-dong Ice Rink=목동 아이스링크; Omok Park=오목공원; Paris Park=파리공원',
  },
  POI045: {near: 'Hanyang University=한양대학교; Majang Meat Market=마장동 축산물시장'},
  POI046: {
    in: "I'Park Mall=아이파크몰; CGV Yongsan=용아맥; Yongsan Electronics Market=용산전자상가; Dragon City=드래곤시티",
    near: 'HYBE=하이브',
  },
  POI047: {in: 'Hamilton Hotel=해밀톤호텔'},
  POI048: {in: 'Garden Five=가든파이브'},
  POI049: {near: 'Used Car Market=중고차시장'},
  POI050: {in: 'Cheonho Rodeo Street=천호 로데오거리'},
  POI051: {in: 'Namseong Market=남성사계시장'},
  POI053: {
    in: 'Mecenatpolis=메세나폴리스; Yanghwajin Cemetery=양화진',
    near: 'Jeoldusan Shrine=절두산 성지',
  },
  POI054: {
    alias: 'Daehangno=대학로',
    in: 'Marronnier Park=마로니에공원; Arko Arts Theater=아르코예술극장',
    near: 'Naksan Park=낙산공원; Ihwa Mural Village=이화벽화마을; Sungkyunkwan University=성균관대학교; Seoul National University Hospital=서울대병원',
  },
  POI055: {alias: 'Hongdae Station=홍대역; Hongip=홍입'},
  POI056: {near: 'Kyung Hee University=경희대학교; University of Seoul=서울시립대학교; Pajeon Alley=파전골목'},
  POI058: {
    alias: 'Garak Wholesale Market=가락농수산물도매시장',
    in: 'Garak Mall=가락몰',
  },
  POI059: {in: 'Sinsa-dong=신사동; Serosu-gil=세로수길'},
  POI061: {
    alias: 'GMP=김포국제공항',
    near: 'Lotte Mall Gimpo=롯데몰 김포공항; National Aviation Museum=국립항공박물관',
  },
  POI063: {in: 'Noryangjin Fish Market=노량진수산시장; Cupbap Street=컵밥거리; Sayuksin Park=사육신공원'},
  POI064: {
    alias: 'Stone Wall Road=덕수궁 돌담길',
    in: 'Jeongdong Theater=정동극장',
    near: 'Seoul Museum of Art (SeMA)=서울시립미술관',
  },
  POI066: {in: 'Samcheong-dong=삼청동; MMCA Seoul=국립현대미술관 서울; Gahoe-dong=가회동'},
  POI067: {
    in: 'Tongin Market=통인시장; Cheong Wa Dae Sarangchae=청와대사랑채',
    near: 'Inwangsan=인왕산; Suseongdong Valley=수성동계곡',
  },
  POI068: {in: 'Yeonmujang-gil=연무장길; Handmade Shoe Street=수제화거리; Daelim Changgo=대림창고; S-Factory=에스팩토리'},
  POI071: {
    alias: 'Apgujeong=압구정',
    in: 'Dosan Park=도산공원',
  },
  POI072: {in: 'The Hyundai Seoul=더현대 서울; IFC Mall=IFC몰; 63 Building=63빌딩; National Assembly=국회의사당; Yeouido Park=여의도공원; KBS=KBS'},
  POI073: {
    in: 'Gyeongui Line Forest Park=경의선 숲길; Yeontral Park=연트럴파크',
    near: 'Yeonhui-dong=연희동',
  },
  POI074: {near: 'Mullae Art Village=문래창작촌'},
  POI076: {near: 'Amorepacific Museum of Art=아모레퍼시픽미술관'},
  POI078: {in: 'Ssamziegil=쌈지길; Jogyesa Temple=조계사; Unhyeongung=운현궁'},
  POI079: {
    alias: 'Nowon=노원',
    in: 'Seoul Arena=서울아레나',
  },
  POI080: {
    in: 'K-Star Road=한류스타거리',
    near: 'Galleria Department Store=갤러리아백화점',
  },
  POI081: {in: 'Gyeongdong Market=경동시장; Yangnyeongsi Herb Market=약령시장'},
  POI082: {
    alias: 'HBC=해방촌',
    in: 'Sinheung Market=신흥시장',
  },
  POI083: {
    alias: 'Dongdaemun Design Plaza=디디피',
    in: 'Dongdaemun History & Culture Park=동대문역사문화공원; Dongyeoksa=동역사',
  },
  POI084: {
    alias: 'Sangam=상암; Sangam-dong=상암동',
    in: 'MBC=MBC; Korean Film Archive=한국영상자료원',
  },
  POI085: {in: 'Gangseo Wetland Park=강서습지생태공원'},
  POI086: {alias: 'Gocheok Sky Dome=고척스카이돔'},
  POI087: {in: 'Amsa Ecological Park=암사생태공원'},
  POI088: {in: 'King Sejong Statue=세종대왕 동상; Yi Sun-sin Statue=이순신 동상; Sejong Center=세종문화회관'},
  POI089: {
    alias: 'NMK=국중박; NMK=국박',
    in: 'National Hangeul Museum=국립한글박물관',
  },
  POI090: {in: 'Nanji Campground=난지캠핑장'},
  POI091: {in: 'N Seoul Tower=N서울타워; N Seoul Tower=엔서울타워; Namsan Tower=남산타워; Namsan Seoul Tower=남산서울타워; Namsan Cable Car=남산 케이블카; Namsangol Hanok Village=남산골한옥마을; Jangchungdan Park=장충단공원; National Theater=국립극장'},
  POI092: {alias: 'Nodeulseom=노들섬'},
  POI093: {
    alias: 'Ttukseom Resort=뚝섬유원지',
    in: 'Jabeolle=자벌레',
  },
  POI094: {
    in: 'Seoul Battleship Park=서울함공원',
    near: 'Mangwon Market=망원시장; Mangnidan-gil=망리단길; Mangwon-dong=망원동',
  },
  POI095: {in: 'Some Sevit=세빛섬; Floating Islands=세빛둥둥섬; Moonlight Rainbow Fountain=달빛무지개분수; Banpo Bridge=반포대교; Jamsu Bridge=잠수교; Seorae Island=서래섬'},
  POI096: {alias: 'North Seoul Dream Forest=북꿈숲'},
  POI098: {near: 'Seorae Village=서래마을; National Library of Korea=국립중앙도서관'},
  POI100: {
    in: 'Seoul Land=서울랜드; MMCA Gwacheon=국립현대미술관 과천',
    near: 'Seoul Zoo=서울동물원; Gwacheon Science Museum=국립과천과학관',
  },
  POI101: {near: 'Under Stand Avenue=언더스탠드에비뉴'},
  POI102: {
    in: 'Yongmasan=용마산; Achasanseong Fortress=아차산성',
    near: 'Walkerhill=워커힐',
  },
  POI103: {near: 'Seonyudo Park=선유도공원'},
  POI104: {
    alias: 'Eodaegong=어대공',
    in: "Seoul Children's Museum=서울상상나라",
    near: 'Sejong University=세종대학교',
  },
  POI105: {in: 'Seoul Fireworks Festival=서울세계불꽃축제; Han River Cruise=한강유람선; Mulbit Plaza=물빛광장'},
  POI106: {
    in: 'Haneul Park=하늘공원; Sky Park=하늘공원; Noeul Park=노을공원; Pyeonghwa Park=평화의공원; Seoul World Cup Stadium=서울월드컵경기장',
    near: 'Oil Tank Culture Park=문화비축기지',
  },
  POI107: {in: 'Eungbongsan Pavilion=응봉산 팔각정'},
  POI109: {in: 'Jamsil Baseball Stadium=잠실야구장; Olympic Stadium=올림픽주경기장; Jamsil Indoor Stadium=잠실실내체육관'},
  POI111: {in: 'Seoul Wave Art Center=서울웨이브아트센터'},
  POI115: {in: 'Galchi Alley=갈치골목'},
  POI116: {
    alias: 'Ikseon Hanok Street=익선동 한옥거리; Jong-sam=종3',
    in: 'Nakwon Arcade=낙원상가; Tapgol Park=탑골공원; Jongno 3-ga Pocha Street=종로3가 포차거리',
  },
  POI118: {
    alias: 'Sincheon=신천',
    in: 'Saemaeul Market=새마을시장',
  },
  POI119: {in: 'Lotte World=롯데월드; Lotte World Mall=롯데월드몰; KidZania=키자니아'},
  POI120: {in: 'Lotte World=롯데월드; Lotte World Tower=롯데월드타워; Seoul Sky=서울스카이; Lotte World Aquarium=롯데월드 아쿠아리움; Magic Island=매직아일랜드'},
  POI124: {
    in: 'Seodaemun Prison History Hall=서대문형무소역사관; Independence Gate=독립문',
    near: 'Ansan Jarak-gil=안산자락길',
  },
  POI126: {alias: 'Yunjung-ro=윤중로; Cherry Blossom Road=여의도 벚꽃길'},
  POI127: {
    alias: 'Olgong=올공; Olpak=올팍',
    in: 'KSPO Dome=KSPO돔; Gymnastics Arena=체조경기장; Olympic Hall=올림픽홀; Seoul Baekje Museum=한성백제박물관; SOMA Museum=소마미술관',
  },
  POI128: {
    in: 'Cafe Pokpo=카페 폭포',
    near: 'Hongjecheon Stream=홍제천',
  },
  POI129: {in: 'Seoul Museum of Craft Art=서울공예박물관'},
  POI130: {in: 'Seoul Metropolitan Council=서울시의회; Seoul Hall of Urbanism=서울도시건축전시관'},
  POI131: {alias: 'Namdaemun Gate=남대문'},
};
