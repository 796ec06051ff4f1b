<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Issue, track and revoke your team’s authorizations." />
    <link rel="icon" href="/src/assets/logo.svg" type="image/svg+xml" />
    <title>Sentby for companies</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>The Sentby dashboard needs JavaScript.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
