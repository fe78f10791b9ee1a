<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #06070a;
        color-scheme: dark;
      }

      body {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
        height: 100%;
      }

      /* A phone's scroll indicators take no layout space. */
      * {
        scrollbar-width: none;
      }

      /* A page cannot set env(safe-area-inset-*), so this overrides the padding that uses it. */
      [style*='safe-area-inset-top'] {
        padding-top: 47px !important;
        padding-bottom: 34px !important;
      }

      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
        }

        body {
          width: 390px;
          height: min(844px, 100vh);
          border-radius: 40px;
          outline: 1px solid #2a2f3a;
          /* Makes body the containing block of fixed elements, which keeps modals inside it. */
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
