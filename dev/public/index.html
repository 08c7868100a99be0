<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        margin: 0;
        overflow: clip;
        background: #161638;
      }

      #root {
        display: flex;
      }

      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }

      /* On a phone, a vertical swipe that starts on a chart scrolls the screen. */
      [role='slider'] * {
        touch-action: pan-y !important;
      }

      /* On a phone, a covered screen keeps its layout, and so a list keeps its scroll position. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* A phone draws no focus ring inside a text field. */
      input,
      textarea {
        outline: none;
      }

      /* On a phone, a multiline field is as high as its text. */
      textarea {
        field-sizing: content;
      }

      @media (min-width: 500px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #0a0a12;
        }

        body {
          width: 393px;
          max-height: 852px;
          border-radius: 20px;
          box-shadow: 0 0 0 1px rgb(255 255 255 / 12%);
          /* Modals are fixed-position children of body. Containment keeps them inside it. */
          contain: strict;
        }

        /* The safe area is measured on an element padded with env(), which is 0 on a desktop. */
        [style*='env(safe-area-inset-top)'] {
          padding: 20px 0 12px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // React Native's window dimensions come from visualViewport, and must be those of the frame.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });
    </script>
  </body>
</html>
