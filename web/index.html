<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="sentry-script" content="/app/assets/sentry.js" />
    <title>Infra Monitor</title>
    <link rel="icon" href="/app/assets/icon.svg" />
    <style>
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        font-display: swap;
        src: url(/app/assets/Roboto-Regular.ttf);
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        font-display: swap;
        src: url(/app/assets/Roboto-Medium.ttf);
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        font-display: swap;
        src: url(/app/assets/Roboto-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* An input shows focus by its underline. */
      input,
      textarea {
        outline: none;
      }
    </style>
    <script defer src="/app/assets/app.js"></script>
  </head>
  <body>
    <noscript>Infra Monitor needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
