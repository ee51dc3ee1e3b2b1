<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Lamplike</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#d5d9e0, #030712);
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      #root * {
        scrollbar-width: none;
      }

      /* A phone gives fallback glyphs the weight of the named font. A browser needs it declared. */
      .font-sans-bold,
      .font-serif-bold,
      .font-serif-bold-italic {
        font-weight: 700 !important;
      }

      /* The app draws the focus border of its fields. */
      input,
      textarea {
        outline: none;
      }

      /* A phone grows a multiline field with its text. */
      textarea {
        field-sizing: content;
      }

      /* A phone keeps the layout of a covered screen, and so its lists' positions. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
