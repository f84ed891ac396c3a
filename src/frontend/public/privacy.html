<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy policy · 개인정보 처리방침</title>
    <style>
      body {
        max-width: 640px;
        margin: 0 auto;
        padding: 8px 20px 48px;
        color: #14181f;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        word-break: keep-all;
        overflow-wrap: anywhere;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        justify-content: space-between;
      }
      a {
        padding: 12px 0;
        color: #1459d9;
      }
      h1 {
        font-size: 1.375rem;
      }
      h2 {
        margin: 28px 0 0;
        font-size: 1.0625rem;
      }
      p,
      ul {
        margin: 8px 0;
      }
      ul {
        padding-left: 20px;
      }
      #ko {
        margin-top: 40px;
        border-top: 1px solid #7d8795;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #14181f;
          color: #f2f4f7;
        }
        a {
          color: #6ea8ff;
        }
      }
    </style>
  </head>
  <body>
    <nav>
      <a href="/">Seoul Congestion Map</a>
      <a href="#ko" lang="ko">한국어</a>
    </nav>
    <main>
      <article>
        <h1>Privacy policy</h1>
        <p>
          There is no account, no advertising and no tracking. Nothing is sold.
        </p>

        <h2>What stays on your device</h2>
        <p>
          Your position is used to centre the map, sort places by distance and
          check that you are near a place that you report. It is never stored,
          and never sent to our server. Your courses and settings stay on the
          device too.
        </p>

        <h2>What our server keeps</h2>
        <p>
          If you star a place or send a report, it keeps these under a random id
          that the app made:
        </p>
        <ul>
          <li>
            Your stars and their alert settings, your language, your kind of
            device and whether it can show alerts, so that it can write your
            alerts. They go after a year without contact.
          </li>
          <li>Your alerts and when they were sent, for about a day at most.</li>
          <li>Your crowd reports, for 24 hours. Others see only a count.</li>
        </ul>
        <p>
          The server sees your network address, the places whose details you
          open and what you search for when adding a stop. It stores none of
          these, and uses the address only to limit floods of requests. The
          company that hosts it may keep its own access logs.
        </p>

        <h2>Other companies</h2>
        <p>
          Where the phone app shows Google’s map, Google receives the area in
          view and details of your device, under its own privacy policy.
          Directions hands the chosen places to Naver Map or Kakao Map, and
          Share hands its text to the app that you pick.
        </p>

        <h2>Deleting your data</h2>
        <p>
          In Settings, “Delete my data” erases it from your device at once, and
          from our server as soon as that can be reached. A one-way hash of your
          old id is kept for about an hour, so that a late request cannot bring
          the data back.
        </p>
      </article>

      <article id="ko" lang="ko">
        <h1>개인정보 처리방침</h1>
        <p>계정도, 광고도, 추적도 없어요. 어떤 정보도 판매하지 않아요.</p>

        <h2>기기에만 남는 정보</h2>
        <p>
          현재 위치는 지도를 내 주변으로 옮기고, 장소를 거리순으로 정렬하고,
          제보하는 장소 근처에 있는지 확인하는 데 써요. 저장하지 않고 서버로
          보내지도 않아요. 코스와 설정도 기기에만 남아요.
        </p>

        <h2>서버에 보관하는 정보</h2>
        <p>
          즐겨찾기를 추가하거나 제보를 보내면, 앱이 만든 무작위 ID와 함께 다음
          정보를 보관해요.
        </p>
        <ul>
          <li>
            알림을 만드는 데 필요한 즐겨찾기와 알림 설정, 언어, 기기 종류, 알림
            수신 가능 여부. 1년 동안 접속이 없으면 삭제해요.
          </li>
          <li>보낸 알림과 보낸 시각. 길어야 하루쯤 보관해요.</li>
          <li>
            혼잡도 제보. 24시간 동안 보관하고, 다른 사람에게는 건수만 보여요.
          </li>
        </ul>
        <p>
          서버는 네트워크 주소, 상세 정보를 연 장소, 코스에 장소를 추가할 때
          입력한 검색어를 받지만 저장하지 않아요. 주소는 과도한 요청을 막는 데만
          써요. 서버를 호스팅하는 업체가 자체 접속 기록을 남길 수는 있어요.
        </p>

        <h2>다른 회사</h2>
        <p>
          휴대폰 앱이 Google 지도를 보여 줄 때는 보고 있는 지역과 기기 정보가
          Google의 개인정보 처리방침에 따라 Google에 전달돼요. 길찾기는 고른
          장소를 네이버 지도나 카카오맵에, 공유는 글을 직접 고른 앱에 넘겨요.
        </p>

        <h2>내 데이터 삭제</h2>
        <p>
          설정에서 ‘내 데이터 삭제’를 누르면 기기에서는 바로, 서버에서는
          연결되는 대로 지워져요. 늦게 도착한 요청이 데이터를 되살리지 못하도록
          이전 ID의 단방향 해시만 한 시간쯤 보관해요.
        </p>
      </article>
    </main>
  </body>
</html>
