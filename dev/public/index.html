<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Medication Organizer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles/base.css" />
    <link rel="stylesheet" href="/styles/phone.css" />
    <link rel="stylesheet" href="/styles/panel.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
