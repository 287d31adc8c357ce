<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Seinpan simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="simulator.css" />
    <script type="module" src="simulator-page.js"></script>
  </head>
  <body>
    <header>
      <h1>Seinpan simulator</h1>
      <p>The network, the store counter and the phones' inboxes, for development.</p>
    </header>
    <main id="panels"></main>
    <aside>
      <h2>SMS and mail</h2>
      <ol id="messages"></ol>
    </aside>
  </body>
</html>
