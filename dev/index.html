<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Cueline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/preview.css" />
    <style>
      /* FONT_FACES */
    </style>
  </head>
  <body
    data-api-base-url="%API_BASE_URL%"
    data-panel-visible="%IS_PANEL_VISIBLE%">
    <div id="root"></div>
    <aside id="panel" aria-label="Development panel"></aside>
    <script src="%BUNDLE_URL%"></script>
  </body>
</html>
