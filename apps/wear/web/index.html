<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Run + Lift on a watch</title>
    <style>
      body {
        margin: 0;
        background: #f4f6f8;
        color: #1e293b;
        font:
          14px/20px system-ui,
          sans-serif;
      }
      main {
        display: grid;
        justify-items: center;
        gap: 16px;
        padding: 20px;
        text-align: center;
      }
      /* The smallest round Wear OS screen is 192 dp across. */
      #dial {
        display: flex;
        width: 192px;
        height: 192px;
        overflow: hidden;
        border: 10px solid #1a2332;
        border-radius: 50%;
      }
      label {
        display: flex;
        align-items: center;
        gap: 8px;
        min-height: 44px;
      }
      p {
        max-width: 260px;
        margin: 0;
      }
    </style>
  </head>
  <body>
    <main>
      <div id="dial"></div>
      <label><input id="in-reach" type="checkbox" checked /> Phone in reach</label>
      <p>
        This is the Wear OS screen. It talks to
        <a href="/" target="_blank">the phone app</a> in another tab.
      </p>
    </main>
    <script src="/watch/watch.js"></script>
  </body>
</html>
