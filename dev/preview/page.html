<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Baton</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('/assets/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: Inter-Medium;
        src: url('/assets/assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('/assets/assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html {
        height: 100%;
        background: #1f2937;
      }
      /* The transform confines fixed elements, such as modals, to the phone-sized body. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        height: 100%;
      }
      input,
      textarea,
      select {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const API_URL = 'http://127.0.0.1:%API_PORT%';
    </script>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
