<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#1976d2" />
    <title>Palmistry Client Records</title>
    <link rel="icon" href="/logo.svg" type="image/svg+xml" />
    <!-- bundles -->
  </head>
  <body>
    <noscript>Palmistry Client Records needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
