<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Think out loud with five AI advisors." />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f4f7f9" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#101418" />
    <link rel="icon" type="image/svg+xml" />
    <title>Quintet</title>
  </head>
  <body>
    <noscript>Quintet needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
