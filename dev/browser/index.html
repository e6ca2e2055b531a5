<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Goldrung</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #050505;
        color-scheme: dark;
      }
      body,
      #root {
        display: flex;
        flex-direction: column;
      }
      #root {
        flex: 1;
        min-height: 0;
      }
      /* A phone keeps covered screens laid out. Without that, lists lose their place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      #data-label {
        background: #f3b34a;
        color: #050505;
        font:
          600 11px/16px system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <header id="data-label"></header>
    <main id="root"></main>
    <script id="settings" type="application/json">
      "{{settings}}"
    </script>
    <script src="{{bundle}}"></script>
  </body>
</html>
