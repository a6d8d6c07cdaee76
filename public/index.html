<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0077B6" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Korean breaks between words, and the bold fonts are bold already. */
        word-break: keep-all;
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      #splash {
        display: grid;
        margin: auto;
        color: #6a7f91;
        font:
          14px/1.6 system-ui,
          sans-serif;
        text-align: center;
      }
      #splash b {
        color: #0088ce;
        font-size: 32px;
      }
      #splash span {
        font-weight: 600;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: black;
        }
      }
      /* A fading background would keep the main thread drawing after every press. */
      :is(button, [aria-checked]) {
        transition: none !important;
      }
      :is(button, [aria-checked]):active {
        opacity: 0.6;
      }
      .pull-strip {
        display: flex;
        overflow: auto hidden;
        scroll-snap-type: x mandatory;
        scrollbar-width: none;
      }
      .pull-strip > * {
        scroll-snap-align: start;
      }
      /* Holds the room of a ticking number. */
      [data-shape]::before {
        content: attr(data-shape);
        visibility: hidden;
      }
      /* The browser's own gap before it would cut the year off in a narrow field. */
      ::-webkit-calendar-picker-indicator {
        margin: 0;
      }
      /* Inside the control, where a rounded parent cannot clip it. */
      :focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Chagok needs JavaScript. 차곡을 사용하려면 자바스크립트를 켜 주세요.</noscript>
    <div id="root">
      <!-- Shown while the script arrives, which is also time for the browser to find its fonts. -->
      <p id="splash"><b>차곡</b><span>Chagok</span>₩ 월급과 퇴직금</p>
    </div>
  </body>
</html>
