<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f6f1e7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191714" media="(prefers-color-scheme: dark)" />
    <title>Gut Diary</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f1e7;
      }
      #root {
        display: flex;
      }
      /* Two tones, to show on any ground, and inside the control, where no list can clip it. */
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #191714;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Gut Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
