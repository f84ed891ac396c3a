<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Where Seoul is quiet, whether to go now, and when it usually calms down." />
    <meta
      property="og:title"
      content="서울 혼잡도 지도 · Seoul Congestion Map" />
    <meta
      property="og:description"
      content="지금 어디가 여유로운지, 언제 한산해지는지 한눈에. Where Seoul is quiet, and when it usually calms down." />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#ffffff"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#14181f"
      media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <script async src="/warmUp.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        /* The colours are the data, and both themes keep their own contrast. */
        forced-color-adjust: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }

      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 4px;
        padding: 20px;
        background: #f8f8f4;
        color: #14181f;
        font:
          1rem/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      #splash svg {
        stroke: #1459d9;
      }
      #splash b {
        font-size: 1.375rem;
      }
      #splash p {
        margin-top: 24px;
        font-size: 0.875rem;
        animation: wait 15s;
      }
      #splash a {
        display: inline-block;
        padding: 14px;
        color: inherit;
      }
      @keyframes wait {
        from,
        to {
          visibility: hidden;
        }
      }
      @keyframes pulse {
        50% {
          opacity: 0.35;
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash circle {
          animation: pulse 1.6s calc(var(--turn) * 0.4s) infinite;
        }
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #14181f;
          color: #f2f4f7;
        }
        #splash svg {
          stroke: #6ea8ff;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Shown until the app replaces it. -->
      <div id="splash" role="status">
        <svg viewBox="0 0 100 100" width="132" height="132" aria-hidden="true">
          <path
            d="M13 51C28 49 33 63 47 62S66 46 87 47"
            fill="none"
            stroke-width="8"
            stroke-linecap="round" />
          <g stroke="none">
            <circle cx="23" cy="33" r="7.5" fill="#ebbe1e" style="--turn: 0" />
            <circle cx="52" cy="31" r="14" fill="#c2182b" style="--turn: 1" />
            <circle cx="75" cy="73" r="10.5" fill="#f0761e" style="--turn: 2" />
            <circle cx="26" cy="75" r="6" fill="#a5e8b0" style="--turn: 3" />
          </g>
        </svg>
        <b lang="ko">서울 혼잡도 지도</b>
        Seoul Congestion Map
        <noscript>This app needs JavaScript.</noscript>
        <p>
          <span lang="ko">평소보다 오래 걸리고 있어요.</span><br />
          This is taking longer than usual.<br />
          <a href=""><span lang="ko">다시 시도</span> · Retry</a>
        </p>
      </div>
    </div>
  </body>
</html>
