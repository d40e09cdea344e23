<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
    <style>
      html, body, #root { height: 100%; background: #000; }
      body { overflow: hidden; }
      #root { display: flex; flex: 1; }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
