<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inter, where it is installed, is the closest match to the phones' system fonts. */
      body * {
        font-family: Inter, system-ui, sans-serif !important;
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, a list renders every row. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores thumbColor on a switch that is on. */
      [role='switch'] [aria-hidden] > div > div:nth-child(2) {
        background-color: #fff !important;
      }
      /* react-native-safe-area-context reads its insets from the padding of this element. */
      body > div[style*='safe-area-inset-top'] {
        padding: 24px 0 20px !important;
      }
      @media (max-width: 480px) and (min-height: 800px) {
        body > div[style*='safe-area-inset-top'] {
          padding: 47px 0 34px !important;
        }
      }
      @media (max-height: 700px) {
        body > div[style*='safe-area-inset-top'] {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
