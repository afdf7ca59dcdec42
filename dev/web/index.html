<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sikka</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="desk" dir="ltr" lang="en"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
