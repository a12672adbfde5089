<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8F9FA" />
    <title>Boat Tours</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <link rel="stylesheet" href="/app/fonts/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f9fa;
      }
      #root {
        display: flex;
      }
      /* The toast library's own containers would take taps meant for the screen under them. */
      #toasts * {
        pointer-events: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Boat Tours needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
