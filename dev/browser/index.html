<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Siegelpost preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./previewEntry.tsx"></script>
  </body>
</html>
