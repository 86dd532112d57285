<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Expense tracker</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">
      <p class="startup-message">Building the app. The first start takes about a minute.</p>
    </div>
  </body>
</html>
