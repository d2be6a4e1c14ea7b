<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Weftbook preview</title>
    <link rel="icon" href="/assets/src/assets/logo.png" />
    <link rel="stylesheet" href="/preview/styles/tailwind.css" />
    <style>
      @font-face {
        font-family: Ionicons;
        src: url('/preview/fonts/Ionicons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #cbd5e1;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      /* Keeps a modal, which is outside the root, at the phone's width. */
      [role='dialog'] {
        width: 100%;
        max-width: 430px;
        margin: auto;
        transform: translate(0);
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      Building the preview. The first time takes a few minutes.
    </div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
