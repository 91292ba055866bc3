<!doctype html>
<html lang="%LANG_ISO_CODE%" class="h-full">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
  </head>
  <body class="h-full overflow-hidden bg-navy antialiased">
    <noscript class="text-white">Turn on JavaScript to use Earlybell.</noscript>
    <div id="root" class="flex h-full"></div>
  </body>
</html>
