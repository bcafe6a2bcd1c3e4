<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0C131A" />
    <meta
      name="description"
      content="Cited flashcards, cockpit drills and flight tools for your checkride."
    />
    <title>Checkride Study</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A swipe across a card must not go back a page, nor a pull reload it. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0c131a;
      }
      #root {
        display: flex;
      }
      /* In a date field, it would be the only pure white of the night theme. */
      ::-webkit-calendar-picker-indicator {
        opacity: 0.5;
      }
    </style>
  </head>
  <body>
    <noscript>Checkride Study needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
