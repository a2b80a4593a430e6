<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#ffffff" />
    <!-- The server fills this in from its SENTRY_DSN setting. -->
    <meta name="sentry-dsn" content="" />
    <title>Rental Checklist</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/icon.svg') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Rental Checklist needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
