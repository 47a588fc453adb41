<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hidden Camera Finder</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #000;
      }
      #root {
        display: flex;
        height: 100vh;
        overflow: hidden;
      }
      .covered {
        visibility: hidden;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
