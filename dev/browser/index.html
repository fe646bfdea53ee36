<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Niner</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app" aria-label="Niner"></main>
    <aside id="panel" aria-label="Test panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
