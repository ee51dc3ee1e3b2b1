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
      @media (min-width: 1000px) {
        body {
          display: grid;
          grid-template: 100% / 1fr 390px 1fr;
          align-items: center;
          column-gap: 48px;
        }
        body::before {
          content: 'Lamplike is a phone app. This is its browser preview.\A\A The terminal shows the test logins and each sign-in code.\A\A Open a private window to be a second member.';
          justify-self: end;
          max-width: 220px;
          white-space: pre-line;
          font: 15px/1.5 NotoSans-Regular;
          color: light-dark(#374151, #aab2bf);
        }
        #root {
          height: min(844px, 100% - 32px);
          width: 100%;
          border-radius: 20px;
          box-shadow:
            0 0 0 6px light-dark(#1f2937, #374151),
            0 24px 60px #03071240;
        }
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

      /* Tailwind's compiled reset gives an empty field a low-contrast colour. */
      #root :placeholder-shown {
        color: var(--placeholderTextColor);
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
