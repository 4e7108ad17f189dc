<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- The page shrinks for the keyboard, so that Save stays above it. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* Pulling down must not reload the page under a half-typed entry. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A first start takes many seconds on a slow link. */
      #root:empty {
        background: #000 url('/app/icon-192.png') center no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Dairy Management needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
