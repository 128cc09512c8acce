<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- `interactive-widget` makes the keyboard resize the page instead of covering it. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F5F1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121316" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="フリーランス美容師のための面貸し予約。応募から面談、契約、15分単位の予約まで。"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #f7f5f1;
        line-break: strict;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      [data-slot-button] {
        cursor: pointer;
        touch-action: manipulation;
      }
      button[data-slot-button]:active {
        background-color: #22407a33;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121316;
        }
        button[data-slot-button]:active {
          background-color: #a9c0f533;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>ご利用には JavaScript を有効にしてください。</p>
      <p lang="en">Please turn on JavaScript to use this app.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
