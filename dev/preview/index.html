<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hidden Camera Finder preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        padding: 16px;
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        background: #2a2d35;
        color: #f3f6fa;
        font:
          14px/1.6 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 24px;
        background: #000;
      }
      aside {
        width: 420px;
      }
      ul {
        padding: 0;
        list-style: none;
        columns: 2;
      }
      a {
        color: #4fd6ea;
      }
      pre {
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <iframe name="phone" title="Phone" src="phone.html"></iframe>
    <aside>
      <h1>Preview</h1>
      <p>
        The real screens on a simulated phone.
        <a href="phone.html" target="phone">The default phone</a> keeps its data
        across reloads; a scenario starts afresh.
      </p>
      <p>
        <label
          >Show a photo in the camera:
          <input id="camera-photo" type="file" accept="image/*"
        /></label>
      </p>
      <div id="share-sheet"></div>
      <ul id="scenarios"></ul>
    </aside>
    <script type="module" src="./listScenarios.ts"></script>
  </body>
</html>
