<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
      }
      /* The app's own ground, so that a dark screen does not start with a white flash. */
      body {
        overflow: hidden;
        background: light-dark(#f4f6f8, #121418);
      }
    </style>
  </head>
  <body>
    <noscript>Spendroll needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
