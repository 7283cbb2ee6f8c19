<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Siegelpost</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <div id="system"></div>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
