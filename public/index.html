<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#080808" />
    <meta name="description" content="Classes, players, progress and messages for padel coaches." />
    <!-- Stops Firestore's transport from probing google.com when a connection drops. Add a MediaStore's host here. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <title>Canasto</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #080808;
      }
      #root {
        display: flex;
      }
      /* This green stands out in both themes. An input shows focus by its own border. */
      :focus-visible {
        outline: 2px solid #6b9600;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Canasto needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
