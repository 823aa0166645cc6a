<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="通学時間でさがす、首都圏の中学受験アプリ" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        line-break: strict;
      }
      #root {
        display: flex;
      }
      [role='heading'] {
        word-break: auto-phrase;
      }
      :focus-visible {
        outline: 2px solid #2563eb;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #09090b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript を有効にしてください。 Please turn JavaScript on.</noscript>
    <div id="root"></div>
  </body>
</html>
