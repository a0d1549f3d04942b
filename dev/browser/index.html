<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Scripture Study</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        background: light-dark(#d8cfbc, #0b0a08);
      }
      #root,
      [aria-modal] {
        position: fixed;
        inset: 0;
        display: flex;
        width: min(100vw, 390px);
        height: min(100dvh, 844px);
        margin: auto;
        overflow: hidden;
      }
      /* Text boxes grow with their text, as they do on a phone. */
      textarea {
        field-sizing: content;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/stack-addresses.js" vite-ignore></script>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
