<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Hopline</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #0d0a10;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 1px solid #35263d;
        border-radius: 40px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Hopline at the size of a phone"></iframe>
  </body>
</html>
