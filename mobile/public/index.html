<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" />
    <meta name="color-scheme" content="only light" />
    <title>Care Binder</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/touch-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #edf7fb url(/icons/icon.svg) center / 96px no-repeat;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Care Binder needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
