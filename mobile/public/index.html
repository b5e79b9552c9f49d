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
      /* React Native's defaults, for src/platform/primitives.web.tsx. `:where` lets any style win over them. */
      :where(.bare) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(div.bare, button.bare) {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.bare[dir]) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(button.bare:enabled) {
        cursor: pointer;
        touch-action: manipulation;
      }
      .layer {
        position: absolute;
        inset: 0;
        z-index: 1;
        contain: strict;
        outline: none;
      }
      .layer[aria-hidden='true'] {
        z-index: 0;
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .layer[aria-hidden='true'] {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Care Binder needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
